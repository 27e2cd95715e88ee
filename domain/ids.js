/**
 * Returns a version 7 UUID (RFC 9562): the version 4 `randomUuid` with `epochMs` in its first 48 bits.
 * Ids that ascend with time keep a bulk write to few pages of each index, on the phone and the server.
 */
export function createTimeOrderedId(randomUuid, epochMs = Date.now()) {
  const timeHex = epochMs.toString(16).padStart(12, '0');
  return `${timeHex.slice(0, 8)}-${timeHex.slice(8)}-7${randomUuid.slice(15)}`;
}

import { assertReplyField } from './errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Downloads every page of a reference type.
 * @returns {Promise<{ records: object[], etag: string | null } | null>} Null when the server's
 *   copy still has `etag`.
 */
export async function fetchReferenceRecords(api, type, regionCode, etag) {
  const records = [];
  let firstResponse;
  let cursor;
  do {
    const response = await api.get(`/reference/${type}`, {
      params: { region: regionCode, cursor },
      headers: etag && !cursor ? { 'If-None-Match': etag } : {},
      validateStatus: (status) => status === 200 || status === 304,
    });
    if (response.status === 304) return null;
    assertReplyField(response, 'records');
    firstResponse ??= response;
    if (response.headers.etag !== firstResponse.headers.etag) {
      throw new Error(`Reference type ${type} changed between pages`);
    }
    for (const record of response.data.records) records.push(record);
    cursor = response.data.nextCursor;
  } while (cursor);
  return { records, etag: firstResponse.headers.etag ?? null };
}

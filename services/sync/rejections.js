const REASONS = {
  storage_full: 'Your backup storage is full. Deleted photos free their space after 30 days.',
  body_too_large: 'This photo is larger than the backup server allows.',
  unsupported_image: 'This photo’s file is damaged.',
  image_has_position: 'This photo still holds its position, so it stays on this phone.',
};

/** Returns the user's explanation of why the server refused a record or a photo file. */
export function describeRejection({ code, detail }) {
  return REASONS[code] ?? `The backup server didn’t accept it (${detail}).`;
}

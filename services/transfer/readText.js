import { InvalidFileError } from '../../domain/transfer/errors';

const MAX_IMPORT_MEGABYTES = 25;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const CHUNK_SIZE = 32 * 1024;

/** Throws an InvalidFileError if `size`, in bytes, is over the limit of a GPX or CSV import. */
export function assertImportableSize(size) {
  if (size > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new InvalidFileError(
      `This file is ${Math.ceil(size / BYTES_PER_MEGABYTE)} MB, and the limit is ` +
        `${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files and import each one.`,
    );
  }
}

/**
 * Decodes a picked file as UTF-8 and passes it to `onChunk` piece by piece.
 * @param {string} notTextMessage The user's message for a file that is not UTF-8 text.
 */
export async function readTextChunks(documents, file, { onChunk, notTextMessage, reportProgress }) {
  const source = await documents.openReader(file.uri);
  try {
    if (source.size === 0) throw new InvalidFileError('This file is empty.');
    assertImportableSize(source.size);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    for (let offset = 0; offset < source.size; offset += CHUNK_SIZE) {
      const end = Math.min(offset + CHUNK_SIZE, source.size);
      const bytes = source.read(offset, end - offset);
      let text;
      try {
        text = decoder.decode(bytes, { stream: end < source.size });
      } catch {
        throw new InvalidFileError(notTextMessage);
      }
      onChunk(text);
      await reportProgress(end / source.size);
    }
  } finally {
    source.close();
  }
}

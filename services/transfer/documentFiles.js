import { getDeviceTimeZone, getLocalDate } from '../../domain/time';

/** Returns a file name without an extension, such as 'tidemark-catches-2026-03-14'. */
export function createDatedFileName(subject) {
  return `tidemark-${subject}-${getLocalDate(Date.now(), getDeviceTimeZone())}`;
}

/**
 * Creates a temporary file, awaits `writeContent(write)` and returns the file's URI.
 * A failure leaves no partial file.
 */
export async function writeDocument(documents, fileName, writeContent) {
  const writer = documents.createWriter(fileName);
  try {
    await writeContent(writer.write);
  } catch (error) {
    documents.remove(writer.close());
    throw error;
  }
  return writer.close();
}

import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

// The app that a file was shared with may go on reading it after the share sheet closes.
const FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Returns the cache's directory `name`, without its expired files. */
function prepareDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  for (const file of directory.list()) {
    if (Date.now() - file.lastModified > FILE_LIFETIME_MS) file.delete();
  }
  return directory;
}

/** Files that come from other apps or go to them. They pass through the cache directory. */
export const documents = {
  /**
   * Opens the system file picker. Returns `{ name, size, uri }`, or null if it is dismissed.
   * `size` is null if the file's provider gives none. Only `copyToCache` can read `uri`.
   */
  async pick() {
    // No type filter: Android has no MIME type for GPX, and several for CSV.
    // The picker's own copy would run on the main thread, and before the size is known.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ name, size = null, uri }] = assets;
    return { name, size, uri };
  },

  /** Copies a picked file into the cache, and returns the copy's URI. */
  async copyToCache(uri) {
    const copy = new File(prepareDirectory('imports'), randomUUID());
    await new File(uri).copy(copy);
    return copy.uri;
  },

  /** Opens a file for random access: `{ size, read(offset, length), close() }`. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  /** Creates a file to share: `{ write(bytes), close() }`. `close` returns its URI. */
  createWriter(fileName) {
    const file = new File(prepareDirectory('exports'), fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: (bytes) => handle.writeBytes(bytes),
      close() {
        handle.close();
        return file.uri;
      },
    };
  },

  remove: (uri) => new File(uri).delete(),
};

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

// The app that a file was shared with may go on reading it after the share sheet closes.
const EXPORT_LIFETIME_MS = 24 * 60 * 60 * 1000;

function prepareExportDirectory() {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  for (const file of directory.list()) {
    if (Date.now() - file.lastModified > EXPORT_LIFETIME_MS) file.delete();
  }
  return directory;
}

/** Files that come from other apps or go to them. They pass through the cache directory. */
export const documents = {
  /** Opens the system file picker. Returns `{ name, uri }` of a copy, or null if it is dismissed. */
  async pick() {
    // No type filter: Android has no MIME type for GPX, and several for CSV.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets ? { name: assets[0].name, uri: assets[0].uri } : null;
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
    const file = new File(prepareExportDirectory(), fileName);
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

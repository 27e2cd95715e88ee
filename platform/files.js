import { Directory, File, Paths } from 'expo-file-system';

// Resolved on each use, since iOS moves the documents directory when it updates the app.
const getFile = (path) => new File(Paths.document, path);

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Files in the documents directory. Every `path` is relative to it. */
export const files = {
  getUri: (path) => getFile(path).uri,
  exists: async (path) => getFile(path).exists,
  readBytes: (path) => getFile(path).bytes(),
  writeBytes: async (path, bytes) => prepareFile(path).write(bytes),
  /** Returns a stored photo in the form that React Native's FormData uploads from disk. */
  createFormFile: async (path) => ({
    uri: getFile(path).uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  }),
  moveIntoDocuments: (sourceUri, path) =>
    new File(sourceUri).move(prepareFile(path), { overwrite: true }),

  async remove(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};

/** An in-memory documents directory. `contents` maps each relative path to its bytes. */
export function createFakeFiles() {
  const contents = new Map();
  const files = {
    contents,
    documentsUri: 'file:///documents/',
    getUri: (path) => files.documentsUri + path,
    exists: async (path) => contents.has(path),
    async readBytes(path) {
      if (!contents.has(path)) throw new Error(`No file at path ${path}`);
      return contents.get(path);
    },
    writeBytes: async (path, bytes) => void contents.set(path, bytes),
    createFormFile: async (path) => new Blob([await files.readBytes(path)]),
    moveIntoDocuments: (uri, path) => files.writeBytes(path, new Uint8Array(Buffer.from(uri))),
    remove: async (path) => void contents.delete(path),
    async removeDirectory(directory) {
      for (const path of contents.keys()) {
        if (path.startsWith(`${directory}/`)) contents.delete(path);
      }
    },
  };
  return files;
}

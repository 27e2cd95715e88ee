/** An in-memory cache directory and file picker. `contents` maps each URI to its bytes. */
export function createFakeDocuments() {
  const contents = new Map();
  let nextPick = null;
  return {
    contents,
    readText: (uri) => Buffer.from(contents.get(uri)).toString(),

    /** Stores `content`, text or bytes, as the file that the picker returns, and returns that file. */
    addFile(name, content) {
      const bytes = new Uint8Array(Buffer.from(content));
      nextPick = { name, size: bytes.length, uri: `file:///cache/picked/${name}` };
      contents.set(nextPick.uri, bytes);
      return nextPick;
    },

    pick: async () => nextPick,
    copyToCache: async (uri) => uri,

    async openReader(uri) {
      const bytes = contents.get(uri);
      const read = (offset, length) => bytes.slice(offset, offset + length);
      return { size: bytes.length, read, close() {} };
    },

    createWriter(fileName) {
      const uri = `file:///cache/exports/${fileName}`;
      const chunks = [];
      return {
        write: (bytes) => chunks.push(bytes),
        close() {
          contents.set(uri, new Uint8Array(Buffer.concat(chunks)));
          return uri;
        },
      };
    },

    remove: (uri) => contents.delete(uri),
  };
}

/** An in-memory cache directory and file picker. `contents` maps each URI to its bytes. */
export function createFakeDocuments() {
  const contents = new Map();
  let nextPick = null;
  return {
    contents,
    readText: (uri) => Buffer.from(contents.get(uri)).toString(),

    /** Stores `content`, text or bytes, as the file that the picker returns, and returns that file. */
    addFile(name, content) {
      nextPick = { name, uri: `file:///cache/picked/${name}` };
      contents.set(nextPick.uri, new Uint8Array(Buffer.from(content)));
      return nextPick;
    },

    pick: async () => nextPick,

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

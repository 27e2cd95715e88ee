import { documents as phoneDocuments } from '../../platform/documents';

/** Stands in for the cache directory with blobs. The real file picker works in a browser. */
export const documents = {
  pick: phoneDocuments.pick,
  copyToCache: async (uri) => uri,

  async openReader(uri) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    const read = (offset, length) => bytes.slice(offset, offset + length);
    return { size: bytes.length, read, close() {} };
  },

  createWriter(fileName) {
    const chunks = [];
    return {
      write: (bytes) => chunks.push(bytes),
      close: () => URL.createObjectURL(new File(chunks, fileName)),
    };
  },

  remove: (uri) => URL.revokeObjectURL(uri),
};

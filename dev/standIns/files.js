/** Opens a stand-in for the documents directory, kept in the browser's Cache Storage. */
export async function openFiles() {
  const cache = await caches.open('documents');
  const objectUrls = new Map();

  async function writeBlob(path, blob) {
    await cache.put(`/${path}`, new Response(blob));
    objectUrls.set(path, URL.createObjectURL(blob));
  }

  async function remove(path) {
    await cache.delete(`/${path}`);
    objectUrls.delete(path);
  }

  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request)).blob();
    objectUrls.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }

  return {
    getUri: (path) => objectUrls.get(path),
    exists: async (path) => objectUrls.has(path),
    readBytes: async (path) => new Uint8Array(await (await cache.match(`/${path}`)).arrayBuffer()),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
    createFormFile: async (path) => (await cache.match(`/${path}`)).blob(),
    moveIntoDocuments: async (uri, path) => writeBlob(path, await (await fetch(uri)).blob()),
    remove,
    async removeDirectory(directory) {
      const paths = [...objectUrls.keys()].filter((path) => path.startsWith(`${directory}/`));
      await Promise.all(paths.map(remove));
    },
  };
}

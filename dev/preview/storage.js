const getPath = (name) => `/${encodeURIComponent(name)}`;
const getName = (request) => decodeURIComponent(new URL(request.url).pathname.slice(1));

/** Text by name in the browser's Cache Storage, which survives a reload and writes atomically. */
export function createCacheStore(cacheName) {
  const opening = caches.open(cacheName);

  return {
    async readText(name) {
      const response = await (await opening).match(getPath(name));
      return response ? response.text() : null;
    },
    async writeText(name, text) {
      await (await opening).put(getPath(name), new Response(text));
    },
    async remove(name) {
      await (await opening).delete(getPath(name));
    },
    async listNames() {
      const requests = await (await opening).keys();
      return requests.map(getName);
    },
  };
}

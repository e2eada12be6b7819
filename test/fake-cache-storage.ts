/** A CacheStorage that holds its single entry in `json`. */
export function createFakeCacheStorage(initialJson = null) {
  const storage = {
    json: initialJson,
    getItem: async () => storage.json,
    setItem: async (_, json) => (storage.json = json),
    removeItem: async () => (storage.json = null),
  };
  return storage;
}

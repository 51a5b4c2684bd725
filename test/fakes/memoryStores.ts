export function createMemorySecretStore() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

export function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}

export function createMemoryMediaStore() {
  const values = new Map();
  let putCount = 0;
  return {
    values,
    get: async storageKey => values.get(storageKey) ?? null,
    async put(bytes, kind) {
      const storageKey = `${kind}/${++putCount}`;
      values.set(storageKey, bytes);
      return storageKey;
    },
    async delete(storageKey) {
      values.delete(storageKey);
    },
  };
}

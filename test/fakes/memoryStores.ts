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

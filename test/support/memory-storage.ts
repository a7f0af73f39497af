/** The part of AsyncStorage that the outbox uses. Set `isFull` to make writes fail. */
export function createMemoryStorage() {
  const storage = {
    items: new Map(),
    isFull: false,
    getAllKeys: async () => [...storage.items.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, storage.items.get(key) ?? null]),
    multiSet: async (pairs) => {
      if (storage.isFull) throw new Error('database or disk is full');
      pairs.forEach(([key, value]) => storage.items.set(key, value));
    },
    multiRemove: async (keys) => keys.forEach((key) => storage.items.delete(key)),
  };
  return storage;
}

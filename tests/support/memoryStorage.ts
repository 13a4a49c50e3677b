/** The part of AccountStorage that the outbox uses. Like a device, it returns entries in key order. */
export function createMemoryStorage() {
  const entries = new Map();
  return {
    readAll: (keyPrefix: string) =>
      [...entries.keys()]
        .filter((key) => key.startsWith(keyPrefix))
        .sort()
        .map((key) => entries.get(key)),
    write: async (key: string, value: unknown) => void entries.set(key, structuredClone(value)),
    remove: async (key: string) => void entries.delete(key),
  };
}

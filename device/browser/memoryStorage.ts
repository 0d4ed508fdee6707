import type {StoragePort} from '../ports/storage';

export const memoryStorage = (
  texts = new Map<string, string>(),
): StoragePort => ({
  getItem: async key => texts.get(key) ?? null,
  setItem: async (key, text) => {
    texts.set(key, text);
  },
});

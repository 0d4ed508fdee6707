import type {StoragePort} from '../ports/storage';

export const browserStorage: StoragePort = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, text) => localStorage.setItem(key, text),
};

// AsyncStorage, which shares the disk's fate: it fills up, and takes nothing once the app is killed.
import { disk } from '@tools/node-twins/disk';

const items = new Map();

const storage = {
  getItem: async (key) => items.get(key) ?? null,
  getAllKeys: async () => [...items.keys()],
  multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  async multiSet(pairs) {
    disk.change(1);
    pairs.forEach(([key, value]) => items.set(key, value));
  },
  async multiRemove(keys) {
    disk.change();
    keys.forEach((key) => items.delete(key));
  },
  setItem: (key, value) => storage.multiSet([[key, value]]),
  removeItem: (key) => storage.multiRemove([key]),
  clear: async () => items.clear(),
};

export default storage;

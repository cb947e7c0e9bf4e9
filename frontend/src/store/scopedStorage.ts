import type { DeviceStorage } from '../types/storage';

/** The part of a storage under one prefix. Nothing outside it can be seen or changed. */
export function scopedStorage(storage: DeviceStorage, scope: string): DeviceStorage {
  const prefix = `${scope}/`;

  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export function accountStorage(storage: DeviceStorage, userId: string): DeviceStorage {
  return scopedStorage(storage, `fifthset/${userId}`);
}

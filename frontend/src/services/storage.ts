import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@fifthset/domain';
import type { DeviceStorage } from '../types/storage';

function refuse(cause: unknown): never {
  throw new Refusal('storageFailed', { cause });
}

export const deviceStorage: DeviceStorage = {
  getItem: (key) => AsyncStorage.getItem(key).catch(refuse),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(refuse),
  removeItem: (key) => AsyncStorage.removeItem(key).catch(refuse),
  getAllKeys: () => AsyncStorage.getAllKeys().catch(refuse),
};

import { asyncStorageStore } from '../../../src/services/device/asyncStorageStore';
import type { KeyValueStore } from '../../../src/services/deviceServices';
import { assertFreeSpace } from './disk';

/** AsyncStorage, whose writes fail while the device's disk is full. */
export const keyValueStore: KeyValueStore = {
  getAllKeys: () => asyncStorageStore.getAllKeys(),
  getMany: keys => asyncStorageStore.getMany(keys),
  removeMany: keys => asyncStorageStore.removeMany(keys),
  async setMany(entries) {
    assertFreeSpace();
    await asyncStorageStore.setMany(entries);
  },
};

import { asyncStorageStore } from '../../../src/services/device/asyncStorageStore';
import type { KeyValueStore } from '../../../src/services/deviceServices';
import { yieldToEventLoop } from '../../../src/utils/yieldToEventLoop';
import { assertFreeSpace } from './disk';

const pendingOperations = new Set<Promise<unknown>>();

function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
  pendingOperations.add(operation);
  return operation.finally(() => pendingOperations.delete(operation));
}

export async function waitForIdleStorage(): Promise<void> {
  while (pendingOperations.size > 0) {
    await Promise.allSettled(pendingOperations);
    // Lets the app start its next queued operation.
    await yieldToEventLoop();
  }
}

/** AsyncStorage, whose writes fail while the device's disk is full. */
export const keyValueStore: KeyValueStore = {
  getAllKeys: () => trackOperation(asyncStorageStore.getAllKeys()),
  getMany: keys => trackOperation(asyncStorageStore.getMany(keys)),
  removeMany: keys => trackOperation(asyncStorageStore.removeMany(keys)),
  async setMany(entries) {
    assertFreeSpace();
    await trackOperation(asyncStorageStore.setMany(entries));
  },
};

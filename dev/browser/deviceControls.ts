import { asyncStorageStore } from '../../src/services/device/asyncStorageStore';
import type {
  AppVisibility,
  BiometryType,
} from '../../src/services/deviceServices';
import {
  getDeviceState,
  type ReadFault,
  updateDeviceState,
  watchDeviceState,
} from './deviceState';
import { setPermission } from './permissions';
import { waitForIdleStorage } from './standIns/keyValueStore';

/** Resolves in a later task, because a phone delivers each event in its own. */
async function setVisibility(visibility: AppVisibility): Promise<void> {
  updateDeviceState({ visibility });
  await new Promise(resolve => setTimeout(resolve));
}

function advanceTime(durationMs: number): void {
  updateDeviceState({
    elapsedOffsetMs: getDeviceState().elapsedOffsetMs + durationMs,
  });
}

/** The bank desk and the end-to-end tests reach this as `window.deviceControls`. */
export const deviceControls = {
  getState: getDeviceState,
  watchState: watchDeviceState,
  setVisibility,
  waitForIdleStorage,
  setPermission,
  /** Moves both clocks forward. Pending timers do not fire early. */
  advanceTime,

  setOffline(isOffline: boolean): void {
    updateDeviceState({ isOffline });
  },

  setDiskFull(isDiskFull: boolean): void {
    updateDeviceState({ isDiskFull });
  },

  setReadFault(
    readFault: ReadFault | null,
    faultyReadNames: string[] | null = null,
  ): void {
    updateDeviceState({ readFault, faultyReadNames });
  },

  setBiometryType(biometryType: BiometryType | null): void {
    if (biometryType !== getDeviceState().biometryType) {
      updateDeviceState({ biometryType, isEnrollmentChanged: true });
    }
  },

  /** Enrolls another face or finger. */
  changeEnrollment(): void {
    updateDeviceState({ isEnrollmentChanged: true });
  },

  /** Changes the time setting. A negative `offsetMs` sets the clock back. */
  shiftWallClock(offsetMs: number): void {
    updateDeviceState({
      wallClockOffsetMs: getDeviceState().wallClockOffsetMs + offsetMs,
    });
  },

  /** Keeps the app in the background for a simulated `durationMs`. */
  async leaveFor(durationMs: number): Promise<void> {
    await setVisibility('inactive');
    await setVisibility('background');
    advanceTime(durationMs);
    await setVisibility('active');
  },

  /** Overwrites each stored value whose key matches, and returns their count. */
  async corruptAppData(keyPattern: RegExp): Promise<number> {
    const allKeys = await asyncStorageStore.getAllKeys();
    const keys = allKeys.filter(key => keyPattern.test(key));
    await asyncStorageStore.setMany(
      Object.fromEntries(keys.map(key => [key, 'corrupted'])),
    );
    return keys.length;
  },

  /** Deletes what an uninstall deletes. The keychain survives, as on iOS. */
  async clearAppData(): Promise<void> {
    await asyncStorageStore.removeMany(await asyncStorageStore.getAllKeys());
  },
};

export type DeviceControls = typeof deviceControls;

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}

import type { Page } from '@playwright/test';
import type { DeviceControls } from '../../../dev/browser/deviceControls';
import { closeListeners } from './closeListeners';

const APP_PATH = '/phone.html';

/** Drives `window.deviceControls`. Opens the app first if the page is blank. */
export function createDevice(page: Page) {
  async function openApp() {
    await closeListeners(page);
    await page.goto(APP_PATH);
  }

  function bindControl<Name extends keyof DeviceControls>(name: Name) {
    return async (
      ...args: Parameters<DeviceControls[Name]>
    ): Promise<Awaited<ReturnType<DeviceControls[Name]>>> => {
      if (page.url() === 'about:blank') {
        await openApp();
      }
      return page.evaluate(
        call =>
          Reflect.apply(window.deviceControls[call.name], null, call.args),
        { name, args },
      );
    };
  }

  const setVisibility = bindControl('setVisibility');
  const clearAppData = bindControl('clearAppData');

  async function restart() {
    await setVisibility('active');
    // The cache is written just after the screen shows its data.
    await bindControl('waitForIdleStorage')();
    await openApp();
  }

  async function reinstall() {
    await clearAppData();
    await restart();
  }

  return {
    openApp,
    restart,
    reinstall,
    setVisibility,
    getState: bindControl('getState'),
    setOffline: bindControl('setOffline'),
    setReadFault: bindControl('setReadFault'),
    setPermission: bindControl('setPermission'),
    setBiometryType: bindControl('setBiometryType'),
    changeEnrollment: bindControl('changeEnrollment'),
    leaveFor: bindControl('leaveFor'),
    advanceTime: bindControl('advanceTime'),
    shiftWallClock: bindControl('shiftWallClock'),
  };
}

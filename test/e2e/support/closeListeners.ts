import type { Page } from '@playwright/test';
import type {} from '../../../dev/browser/standIns/closableListeners';

/**
 * Call before unloading `page`. The Firestore emulator keeps the listeners of a
 * closed connection and reruns them on every commit, until it stalls.
 */
export async function closeListeners(page: Page): Promise<void> {
  await Promise.all(
    page.frames().map(frame => frame.evaluate(() => window.closeListeners?.())),
  );
}

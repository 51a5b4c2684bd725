import { createCallable } from '../../functions/src/callables/createCallable';
import { createTestContext } from '../support/context';
import { expect, test } from './support/fixtures';
import { confirmOrder } from './support/money';
import { attachPhoto } from './support/photos';
import {
  enterPasscode,
  getButton,
  getField,
  getHeading,
  getNetTotal,
  getText,
  listDocuments,
  listSessionIds,
  openTransaction,
  pressButton,
  restartAndUnlock,
  saveNote,
  signInAndSetUp,
} from './support/steps';

const NET_TOTAL_TEXT = '$11,292.09';

test.beforeEach(({ page, customer }) => signInAndSetUp(page, customer));

test('a corrupt cache is ignored offline and refilled online @faults', async ({
  page,
  device,
}) => {
  const corruptAppData = keyPattern =>
    page.evaluate(
      pattern => window.deviceControls.corruptAppData(pattern),
      keyPattern,
    );
  await expect
    .poll(() => corruptAppData(/\/cache\/accounts#/))
    .toBeGreaterThan(0);
  await device.setOffline(true);
  // Ends the cache writes that are still in flight.
  await device.restart();
  await corruptAppData(/\/cache\/.*#/);

  await restartAndUnlock(page, device);
  await expect(getHeading(page, 'You’re offline')).toBeVisible();
  await device.setOffline(false);

  await expect(getNetTotal(page)).toContainText(NET_TOTAL_TEXT);
});

test.describe('with a full disk @faults', () => {
  const ERROR_TEXT = 'free space';

  function setDiskFull(page, isDiskFull) {
    return page.evaluate(
      value => window.deviceControls.setDiskFull(value),
      isDiskFull,
    );
  }

  test.beforeEach(({ page }) => setDiskFull(page, true));

  test('a transfer is sent only once its request key can be stored', async ({
    page,
    customer,
  }) => {
    await pressButton(page, 'Transfer');
    await getField(page, 'Amount').fill('25');
    await confirmOrder(page);
    await expect(getText(page, ERROR_TEXT)).toBeVisible();
    expect(await listDocuments('transfers', customer)).toEqual([]);

    await setDiskFull(page, false);
    await pressButton(page, 'Confirm transfer');

    await expect(getHeading(page, 'Transfer complete')).toBeVisible();
    expect(await listDocuments('transfers', customer)).toHaveLength(1);
  });

  test('a note that cannot be queued keeps its text', async ({ page }) => {
    await openTransaction(page, 'Opening deposit');
    await saveNote(page, 'Weekly shop');

    await expect(getText(page, ERROR_TEXT)).toBeVisible();
    await expect(getField(page, 'Note')).toHaveValue('Weekly shop');
  });

  test('a photo is kept for a retry', async ({ page, customer }) => {
    await openTransaction(page, 'Opening deposit');
    await attachPhoto(page);
    await expect(getText(page, ERROR_TEXT)).toBeVisible();

    await setDiskFull(page, false);
    await pressButton(page, 'Try again');

    await expect(page.getByTestId('stored-photo')).toBeVisible();
    expect(await listDocuments('photos', customer)).toHaveLength(1);
  });
});

test('a render error offers a way back to Home @faults', async ({ page }) => {
  // The date picker calls this while it mounts.
  await page.evaluate(() => {
    window.HTMLDialogElement.prototype.showModal = () => {
      throw new Error('Simulated render error');
    };
  });
  await pressButton(page, 'Transfer');
  await pressButton(page, /^Send on: /);
  await expect(getText(page, 'This screen couldn’t be shown')).toBeVisible();

  await pressButton(page, 'Try again');

  await expect(getNetTotal(page)).toContainText(NET_TOTAL_TEXT);
});

test('with no MediaStore, the features that store photos are unavailable @faults', async ({
  page,
}) => {
  await page.goto('/phone.html?noMediaStore');
  await enterPasscode(page);

  await pressButton(page, 'Deposit');
  await expect(getText(page, 'can’t deposit checks')).toBeVisible();
  await pressButton(page, 'Back');
  await openTransaction(page, 'Opening deposit');
  await expect(getText(page, 'Receipt photos aren’t available')).toBeVisible();
  await expect(getButton(page, 'Choose photo')).toBeHidden();
});

test('with no provider, linking is unavailable @faults', async ({
  page,
  customer,
}) => {
  // The emulated server has a provider, so the real callable runs in-process.
  const callable = createCallable(
    createTestContext({ aggregationProvider: null }),
    'searchInstitutions',
  );
  const [sessionId] = await listSessionIds(customer);
  const error = await callable
    .run({
      auth: { token: { uid: customer.userId, sessionId } },
      data: { query: '' },
    })
    .catch(httpsError => httpsError);
  await page.route('**/searchInstitutions', route =>
    route.fulfill({ status: error.httpErrorCode.status, json: { error } }),
  );

  await pressButton(page, 'Link account');

  await expect(
    getText(page, 'other institutions isn’t available'),
  ).toBeVisible();
});

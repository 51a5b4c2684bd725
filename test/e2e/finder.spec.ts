import locations from '../../dev/seed/locations.json';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  openTab,
  pressButton,
} from './support/steps';

test.beforeEach(({ bank }) => bank.call('loadLocations', { locations }));

async function openFinder(page, device, permission) {
  await device.setPermission('location', permission);
  await pressButton(page, 'Find a branch or ATM');
}

async function searchByZip(page, zip) {
  await getField(page, 'ZIP code').fill(zip);
  await pressButton(page, 'Search');
}

test('without location access, a ZIP code lists locations by distance @check-12', async ({
  page,
  device,
}) => {
  await openFinder(page, device, 'denied');
  await expect(getHeading(page, 'Search by ZIP code')).toBeVisible();
  await searchByZip(page, ' 02134-1021 ');

  const rows = page.getByTestId('location-row');
  await expect(rows.getByText('Branch', { exact: true })).not.toHaveCount(0);
  await expect(rows.getByText('ATM', { exact: true })).not.toHaveCount(0);
  const distances = (await rows.getByText(/ miles$/).allTextContents()).map(
    parseFloat,
  );
  expect(distances).toEqual(
    [...distances].sort((first, second) => first - second),
  );
});

test('an unknown ZIP code is named as the problem', async ({
  page,
  device,
}) => {
  await openFinder(page, device, 'denied');
  await searchByZip(page, '00000');

  await expect(getHeading(page, 'Unknown ZIP code')).toBeVisible();
});

test('the filter leaves only ATMs', async ({ page, device }) => {
  await openFinder(page, device, 'granted');
  await openTab(page, 'ATMs');

  const rows = page.getByTestId('location-row');
  await expect(rows).not.toHaveCount(0);
  await expect(rows.getByText('Branch', { exact: true })).toHaveCount(0);
});

test('Directions hands the location to the maps app', async ({
  page,
  device,
}) => {
  await openFinder(page, device, 'granted');
  await getButton(page, 'Directions').first().click();

  await expect(page.getByRole('dialog')).toContainText(/42\.\d+.*-71\.\d+/);
});

import {
  loadLocations,
  SAMPLE_LOCATIONS,
} from '../../../dev/seed/loadLocations';
import { visitor } from '../../support/callers';

function findByZip(zip) {
  return visitor.call('findLocations', { origin: { zip }, kind: 'branch' });
}

beforeAll(() => loadLocations(SAMPLE_LOCATIONS));

test.each([
  ['02134', 'Allston'],
  [' 02134-1021 ', 'Allston'],
  ['10008', 'Lower Manhattan'],
])('the nearest branch to ZIP %j is %s', async (zip, expectedName) => {
  const { locations } = await findByZip(zip);
  expect(locations[0].name).toBe(expectedName);
});

test.each([
  ['is not assigned', '00000'],
  ['has no coordinates', '34001'],
])('refuses a ZIP code that %s', async (_name, zip) => {
  await expect(findByZip(zip)).rejects.toMatchObject({
    code: 'notFound',
    message: expect.stringContaining(`don’t know the ZIP code ${zip}`),
  });
});

test('refuses a malformed ZIP code', async () => {
  await expect(findByZip('2134')).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});

test('returns no locations for a known ZIP code with none in range', async () => {
  expect(await findByZip('99501')).toMatchObject({ locations: [] });
});

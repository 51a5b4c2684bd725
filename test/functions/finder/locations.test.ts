import fc from 'fast-check';
import { distanceBetween } from 'geofire-common';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { MAX_LOCATIONS_PER_REQUEST } from '../../../domain/callables/finder';
import { createIsolatedBank } from '../../support/isolatedBank';

const ORIGIN = { lat: 42, lng: -73 };
const SEARCH_RADIUS_KM = 160.9344;

let bank;

function createLocation(id, overrides = {}) {
  return {
    ...ORIGIN,
    id,
    kind: 'atm',
    name: 'Main Street',
    address: '1 Main Street',
    hours: 'Open 24 hours',
    zip: '12207',
    ...overrides,
  };
}

function loadLocations(locations, removedIds = []) {
  return bank.callAsBank('loadLocations', { locations, removedIds });
}

async function findLocations(origin = ORIGIN, kind = 'both') {
  const result = await bank.callAsCustomer('visitor', 'findLocations', {
    origin,
    kind,
  });
  return result.locations;
}

beforeEach(() => {
  bank = createIsolatedBank();
});

afterEach(() => bank.close());

describe('findLocations', () => {
  test('returns a location with its distance in miles', async () => {
    const location = createLocation('north', { lat: 43 });
    await loadLocations([location]);
    expect(await findLocations()).toEqual([
      { ...location, distanceMiles: expect.closeTo(69.1, 1) },
    ]);
  });

  test.each(['branch', 'atm'])('filters by kind %s', async kind => {
    await loadLocations([
      createLocation('branch', { kind: 'branch' }),
      createLocation('atm'),
    ]);
    expect(await findLocations(ORIGIN, kind)).toMatchObject([{ kind }]);
  });

  test('returns the same 20 nearest within 100 miles as a full scan', async () => {
    // Cubing makes a dense center and a sparse edge, to reach both limits.
    const offset = fc
      .noBias(fc.integer({ min: -1500, max: 1500 }))
      .map(value => (value / 1000) ** 3);
    const point = fc.record({
      lat: offset.map(degrees => ORIGIN.lat + degrees),
      lng: offset.map(degrees => ORIGIN.lng + degrees),
    });
    const locations = fc
      .sample(point, { seed: 1, numRuns: 400 })
      .map((coordinates, index) => createLocation(`id-${index}`, coordinates));
    await loadLocations(locations);

    await fc.assert(
      fc.asyncProperty(point, async origin => {
        const getDistanceKm = ({ lat, lng }) =>
          distanceBetween([origin.lat, origin.lng], [lat, lng]);
        const expected = sortBy(locations, getDistanceKm, 'id')
          .filter(location => getDistanceKm(location) <= SEARCH_RADIUS_KM)
          .slice(0, 20);
        expect(await findLocations(origin)).toMatchObject(expected);
      }),
      { seed: 2, numRuns: 25 },
    );
  });
});

describe('loadLocations', () => {
  beforeEach(() =>
    loadLocations([createLocation('first'), createLocation('second')]),
  );

  test('replaces only the location with the same id', async () => {
    await loadLocations([createLocation('first', { lat: 43 })]);
    expect(await findLocations()).toMatchObject([
      { id: 'second' },
      { id: 'first', lat: 43 },
    ]);
  });

  test('removes a relocated location from its previous area', async () => {
    await loadLocations([createLocation('first', { lng: -100 })]);
    expect(await findLocations()).toMatchObject([{ id: 'second' }]);
  });

  test('refuses a request with no changes', async () => {
    await expect(loadLocations([])).rejects.toThrow('must not both be empty');
  });

  test('deletes removedIds', async () => {
    await loadLocations([], ['first']);
    expect(await findLocations()).toMatchObject([{ id: 'second' }]);
  });

  test('refuses an id that is both loaded and removed', async () => {
    await expect(
      loadLocations([createLocation('first')], ['first']),
    ).rejects.toThrow('each id must appear only once');
  });

  test('refuses more locations than the request limit', async () => {
    const locations = times(MAX_LOCATIONS_PER_REQUEST + 1, index =>
      createLocation(`id-${index}`),
    );
    await expect(loadLocations(locations)).rejects.toThrow('too_big');
  });
});

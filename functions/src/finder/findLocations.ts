import type { Query } from 'firebase-admin/firestore';
import { distanceBetween, geohashQueryBounds } from 'geofire-common';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {
  type Coordinates,
  MAX_NEARBY_LOCATIONS,
  type NearbyLocation,
  SEARCH_RADIUS_MILES,
} from '../../../domain/locations';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import type { LocationRecord } from './records';
import { getZipCentroid } from './zipCentroids';

const KILOMETERS_PER_MILE = 1.609344;
/** The search widens only while it has too few results. */
const RADII_MILES = [2, 8, 30, SEARCH_RADIUS_MILES];

async function readLocationsWithin(
  query: Query<LocationRecord>,
  { lat, lng }: Coordinates,
  radiusMiles: number,
): Promise<NearbyLocation[]> {
  const bounds = geohashQueryBounds(
    [lat, lng],
    radiusMiles * KILOMETERS_PER_MILE * 1000,
  );
  const snapshots = await Promise.all(
    bounds.map(([start, end]) =>
      query.orderBy('geohash').startAt(start).endAt(end).get(),
    ),
  );
  return uniqBy(
    snapshots.flatMap(({ docs }) => docs),
    'id',
  )
    .map(document => omit(document.data(), 'geohash'))
    .map(location => ({
      ...location,
      distanceMiles:
        distanceBetween([lat, lng], [location.lat, location.lng]) /
        KILOMETERS_PER_MILE,
    }))
    .filter(({ distanceMiles }) => distanceMiles <= radiusMiles);
}

export const findLocations: CallableHandler<'findLocations'> = async (
  { firestore },
  { origin, kind },
) => {
  const center = 'zip' in origin ? await getZipCentroid(origin.zip) : origin;
  const { locations } = getCollections(firestore);
  const query =
    kind === 'both' ? locations : locations.where('kind', '==', kind);
  let matches: NearbyLocation[] = [];
  for (const radiusMiles of RADII_MILES) {
    matches = await readLocationsWithin(query, center, radiusMiles);
    if (matches.length >= MAX_NEARBY_LOCATIONS) {
      break;
    }
  }
  return {
    center,
    locations: sortBy(matches, 'distanceMiles', 'id').slice(
      0,
      MAX_NEARBY_LOCATIONS,
    ),
  };
};

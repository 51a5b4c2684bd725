import type { Firestore } from 'firebase-admin/firestore';
import { distanceBetween } from 'geofire-common';
import sortBy from 'lodash/sortBy';
import {
  type BankLocation,
  type Coordinates,
  MAX_NEARBY_LOCATIONS,
  SEARCH_RADIUS_MILES,
} from '../../../domain/locations';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { readPointsAround } from './locationIndex';
import { getZipCentroid } from './zipCentroids';

const KILOMETERS_PER_MILE = 1.609344;
const SEARCH_RADIUS_METERS = SEARCH_RADIUS_MILES * KILOMETERS_PER_MILE * 1000;

function addDistance<Point extends Coordinates>(
  point: Point,
  center: Coordinates,
) {
  const distanceKm = distanceBetween(
    [center.lat, center.lng],
    [point.lat, point.lng],
  );
  return { ...point, distanceMiles: distanceKm / KILOMETERS_PER_MILE };
}

/** Keeps the order of `ids`, and skips a location that was just removed. */
async function readLocations(
  firestore: Firestore,
  ids: string[],
): Promise<BankLocation[]> {
  if (ids.length === 0) {
    return [];
  }
  const { locations } = getCollections(firestore);
  const snapshots = await firestore.getAll(...ids.map(id => locations.doc(id)));
  return snapshots
    .filter(snapshot => snapshot.exists)
    .map(snapshot => snapshot.data() as BankLocation);
}

export const findLocations: CallableHandler<'findLocations'> = async (
  { firestore },
  { origin, kind },
) => {
  const center = 'zip' in origin ? await getZipCentroid(origin.zip) : origin;
  const points = await readPointsAround(
    firestore,
    center,
    SEARCH_RADIUS_METERS,
  );
  const matches = points
    .filter(point => kind === 'both' || point.kind === kind)
    .map(point => addDistance(point, center))
    .filter(({ distanceMiles }) => distanceMiles <= SEARCH_RADIUS_MILES);
  const nearestIds = sortBy(matches, 'distanceMiles', 'id')
    .slice(0, MAX_NEARBY_LOCATIONS)
    .map(({ id }) => id);
  const locations = await readLocations(firestore, nearestIds);
  return {
    center,
    locations: locations.map(location => addDistance(location, center)),
  };
};

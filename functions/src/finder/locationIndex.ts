// Positions are packed into one document per geohash cell, so the number of
// documents that a search reads does not grow with the number of locations.
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { geohashForLocation, geohashQueryBounds } from 'geofire-common';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { BankLocation, Coordinates } from '../../../domain/locations';
import { getCollections } from '../collections';

/** Cells are about 100 miles across. One document holds 5,000 points or more. */
const GEOHASH_LENGTH = 3;

type LocationPoint = Pick<BankLocation, 'id' | 'kind' | 'lat' | 'lng'>;

export interface LocationCell {
  /** The cell's geohash. */
  id: string;
  /** `LocationPoint[]`. One string decodes much faster than an array of maps. */
  pointsJson: string;
}

function getCellId({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng], GEOHASH_LENGTH);
}

function toPoint({ id, kind, lat, lng }: BankLocation): LocationPoint {
  return { id, kind, lat, lng };
}

function parsePoints(cell: LocationCell | undefined): LocationPoint[] {
  return cell ? JSON.parse(cell.pointsJson) : [];
}

/**
 * Returns every point within `radiusMeters`, and some beyond it. With a radius
 * under 50 miles, the query bounds would be narrower than a cell and miss it.
 */
export async function readPointsAround(
  firestore: Firestore,
  { lat, lng }: Coordinates,
  radiusMeters: number,
): Promise<LocationPoint[]> {
  const query = getCollections(firestore).locationCells.orderBy('id');
  const snapshots = await Promise.all(
    geohashQueryBounds([lat, lng], radiusMeters).map(([start, end]) =>
      query.startAt(start).endBefore(end).get(),
    ),
  );
  const cells = snapshots.flatMap(({ docs }) => docs);
  return uniqBy(
    cells.flatMap(cell => parsePoints(cell.data())),
    'id',
  );
}

/** Reads and then writes: call it before the caller writes the locations. */
export async function updateLocationIndex(
  firestore: Firestore,
  transaction: Transaction,
  changes: { locations: BankLocation[]; removedIds: string[] },
): Promise<void> {
  const { locations, locationCells } = getCollections(firestore);
  const changedIds = new Set([
    ...changes.locations.map(({ id }) => id),
    ...changes.removedIds,
  ]);
  const snapshots = await transaction.getAll(
    ...Array.from(changedIds, id => locations.doc(id)),
  );
  const previousLocations = compact(snapshots.map(snapshot => snapshot.data()));
  const cellIds = uniq(
    [...previousLocations, ...changes.locations].map(getCellId),
  );
  const cells = await Promise.all(
    cellIds.map(id => transaction.get(locationCells.doc(id))),
  );
  const newPointsByCellId = groupBy(changes.locations.map(toPoint), getCellId);
  for (const cell of cells) {
    const points = parsePoints(cell.data())
      .filter(({ id }) => !changedIds.has(id))
      .concat(newPointsByCellId[cell.id] ?? []);
    transaction.set(cell.ref, {
      id: cell.id,
      pointsJson: JSON.stringify(points),
    });
  }
}

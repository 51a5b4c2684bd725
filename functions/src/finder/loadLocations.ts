import { geohashForLocation } from 'geofire-common';
import { runOperation } from '../bank/operation';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';

export const loadLocations: CallableHandler<'loadLocations'> = (
  context,
  request,
  caller,
) => {
  const { locations } = getCollections(context.firestore);
  return runOperation(
    context,
    { name: 'loadLocations', request, caller },
    async transaction => {
      for (const location of request.locations) {
        const geohash = geohashForLocation([location.lat, location.lng]);
        transaction.set(locations.doc(location.id), { ...location, geohash });
      }
      request.removedIds.forEach(id => transaction.delete(locations.doc(id)));
      return {};
    },
  );
};

import { runOperation } from '../bank/operation';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { updateLocationIndex } from './locationIndex';

export const loadLocations: CallableHandler<'loadLocations'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { locations } = getCollections(firestore);
  return runOperation(
    context,
    { name: 'loadLocations', request, caller },
    async transaction => {
      await updateLocationIndex(firestore, transaction, request);
      request.locations.forEach(location =>
        transaction.set(locations.doc(location.id), location),
      );
      request.removedIds.forEach(id => transaction.delete(locations.doc(id)));
      return {};
    },
  );
};

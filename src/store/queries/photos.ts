import { skipToken, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { photoSchema } from '../../../domain/photos';
import { useServices } from '../../services/ServicesContext';
import { encodeBase64, toJpegDataUri } from '../../utils/base64';
import { useCustomerScope } from '../customerScope';
import { useLiveQuery } from './liveQuery';
import { useOutboxList } from './outboxList';

const storageKeysSchema = z.array(z.string());

export function usePhotosQuery() {
  return useLiveQuery({
    name: 'photos',
    query: { collection: 'photos' },
    schema: photoSchema,
  });
}

/** Resolves to null if the MediaStore holds nothing for the photo. */
export function usePhotoUriQuery(storageKey: string | undefined) {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ['photoUri', storageKey],
    queryFn: storageKey
      ? async () => {
          const jpeg = await mediaStore?.get(storageKey);
          return jpeg ? toJpegDataUri(encodeBase64(jpeg)) : null;
        }
      : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}

/**
 * The MediaStore and Firestore cannot change atomically. So media is listed
 * here before its photo record is created or deleted, and is collected later:
 * deleted if no record exists by then, and kept otherwise.
 */
export function useOrphanCandidates() {
  const { backend, mediaStore } = useServices();
  const { userId } = useCustomerScope();
  const { items, updateItems } = useOutboxList(
    'orphanCandidates',
    storageKeysSchema,
  );

  return {
    candidates: items,

    addCandidates: (storageKeys: string[]) =>
      updateItems(candidates => [...candidates, ...storageKeys]),

    /** Call only when no write to their photo records can still be in flight. */
    async collectOrphans(storageKeys: string[]) {
      for (const storageKey of storageKeys) {
        const records = await backend.fetchDocuments({
          collection: 'photos',
          userId,
          filters: [['storageKey', '==', storageKey]],
        });
        if (records.length === 0) {
          await mediaStore?.delete(storageKey);
        }
        await updateItems(candidates =>
          candidates.filter(candidate => candidate !== storageKey),
        );
      }
    },
  };
}

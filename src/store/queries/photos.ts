import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import {
  MAX_PHOTO_COUNT,
  type TransactionReference,
} from '../../../domain/history/annotations';
import { type Photo, photoSchema } from '../../../domain/photos';
import { Refusal } from '../../../domain/refusals';
import { requireMediaStore } from '../../services/mediaStore';
import { useServices } from '../../services/ServicesContext';
import { encodeBase64, toJpegDataUri } from '../../utils/base64';
import { useCustomerScope } from '../customerScope';
import { useUpdateAnnotation } from './annotations';
import { useIncrementalQuery } from './incrementalQuery';
import { useWithOrphanCleanup } from './orphanedMedia';
import { upsertLiveDocument } from './snapshotQuery';

const COLLECTION = 'photos';

interface NewPhoto {
  /** Stays the same on a retry, so a lost response cannot attach it twice. */
  id: string;
  jpeg: Uint8Array;
}

/** May include deleted receipts; an annotation's `photoIds` never does. */
export function usePhotosQuery() {
  return useIncrementalQuery({
    name: COLLECTION,
    query: { collection: COLLECTION },
    schema: photoSchema,
    timestampField: 'createdAt',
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
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useAttachReceiptMutation(reference: TransactionReference) {
  const { clock, mediaStore } = useServices();
  const { userId, queryClient } = useCustomerScope();
  const updateAnnotation = useUpdateAnnotation();
  const runWithOrphanCleanup = useWithOrphanCleanup();

  async function createRecord(photo: Photo) {
    let wasAlreadyAttached = false;
    await updateAnnotation(reference, (annotation, transaction) => {
      wasAlreadyAttached = annotation.photoIds.includes(photo.id);
      if (wasAlreadyAttached) {
        return annotation;
      }
      if (annotation.photoIds.length >= MAX_PHOTO_COUNT) {
        throw new Refusal(
          'invalidRequest',
          `A transaction has at most ${MAX_PHOTO_COUNT} photos.`,
        );
      }
      transaction.set(COLLECTION, photo.id, photo);
      return { ...annotation, photoIds: [...annotation.photoIds, photo.id] };
    });
    // An earlier attempt's record keeps its own `storageKey`.
    if (!wasAlreadyAttached) {
      upsertLiveDocument(queryClient, COLLECTION, photo);
    }
  }

  return useMutation({
    async mutationFn({ id, jpeg }: NewPhoto) {
      const storageKey = await requireMediaStore(mediaStore)
        .put(jpeg, 'receipt')
        .catch(() => {
          throw new Refusal(
            'invalidImage',
            'The photo couldn’t be saved. Check your connection and this phone’s free space.',
          );
        });
      const photo: Photo = {
        ...reference,
        id,
        userId,
        storageKey,
        kind: 'receipt',
        createdAt: clock.getEpochMs(),
      };
      await runWithOrphanCleanup([storageKey], () => createRecord(photo));
    },
  });
}

export function useDeleteReceiptMutation(photoId: string) {
  const { backend } = useServices();
  const { userId } = useCustomerScope();
  const updateAnnotation = useUpdateAnnotation();
  const runWithOrphanCleanup = useWithOrphanCleanup();

  function deleteRecord(reference: TransactionReference) {
    return updateAnnotation(reference, (annotation, transaction) => {
      if (annotation.photoIds.includes(photoId)) {
        transaction.delete(COLLECTION, photoId);
      }
      return {
        ...annotation,
        photoIds: annotation.photoIds.filter(id => id !== photoId),
      };
    });
  }

  return useMutation({
    async mutationFn(reference: TransactionReference) {
      // The live query may not have loaded this record yet.
      const records = await backend.fetchDocuments({
        collection: COLLECTION,
        userId,
        filters: [['id', '==', photoId]],
      });
      const storageKeys = records.map(
        record => photoSchema.parse(record).storageKey,
      );
      return runWithOrphanCleanup(storageKeys, () => deleteRecord(reference));
    },
  });
}

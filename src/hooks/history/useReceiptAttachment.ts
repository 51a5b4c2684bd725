import { useMutation } from '@tanstack/react-query';
import {
  MAX_PHOTO_COUNT,
  type TransactionReference,
} from '../../../domain/history/annotations';
import type { Photo } from '../../../domain/photos';
import { Refusal } from '../../../domain/refusals';
import type { PhotoSource } from '../../services/deviceServices';
import { requireMediaStore } from '../../services/mediaStore';
import { useServices } from '../../services/ServicesContext';
import { useCustomerScope } from '../../store/customerScope';
import { useUpdateAnnotation } from '../../store/queries/annotations';
import { upsertLiveDocument } from '../../store/queries/liveQuery';
import { generateId } from '../../utils/generateId';
import { showErrorToast } from '../../utils/toasts';
import { useWithOrphanCleanup } from '../media/useOrphanCleanup';

interface NewPhoto {
  /** Stays the same on a retry, so a lost response cannot attach it twice. */
  id: string;
  jpeg: Uint8Array;
}

export type ReceiptAttachment = ReturnType<typeof useReceiptAttachment>;

export function useReceiptAttachment(reference: TransactionReference) {
  const { clock, mediaStore, photoPicker } = useServices();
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
      transaction.set('photos', photo.id, photo);
      return { ...annotation, photoIds: [...annotation.photoIds, photo.id] };
    });
    // An earlier attempt's record keeps its own `storageKey`.
    if (!wasAlreadyAttached) {
      upsertLiveDocument(queryClient, 'photos', photo);
    }
  }

  const attachment = useMutation({
    async mutationFn({ id, jpeg }: NewPhoto) {
      const storageKey = await requireMediaStore(mediaStore).put(
        jpeg,
        'receipt',
      );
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

  const photoSelection = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
    onSuccess: result =>
      result.status === 'picked' &&
      attachment.mutate({ id: generateId(), jpeg: result.jpeg }),
    onError: showErrorToast,
  });

  return {
    photoSelection,
    attachment,
    hasUnsavedPhoto: attachment.isPending || attachment.isError,
  };
}

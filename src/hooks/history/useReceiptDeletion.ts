import { useMutation } from '@tanstack/react-query';
import type { TransactionReference } from '../../../domain/history/annotations';
import { useUpdateAnnotation } from '../../store/queries/annotations';
import { usePhotosQuery } from '../../store/queries/photos';
import { useWithOrphanCleanup } from '../media/useOrphanCleanup';

export function useReceiptDeletion(photoId: string) {
  const photos = usePhotosQuery().data ?? [];
  const updateAnnotation = useUpdateAnnotation();
  const runWithOrphanCleanup = useWithOrphanCleanup();

  function deleteRecord(reference: TransactionReference) {
    return updateAnnotation(reference, (annotation, transaction) => {
      if (annotation.photoIds.includes(photoId)) {
        transaction.delete('photos', photoId);
      }
      return {
        ...annotation,
        photoIds: annotation.photoIds.filter(id => id !== photoId),
      };
    });
  }

  return useMutation({
    mutationFn(reference: TransactionReference) {
      const storageKeys = photos
        .filter(photo => photo.id === photoId)
        .map(photo => photo.storageKey);
      return runWithOrphanCleanup(storageKeys, () => deleteRecord(reference));
    },
  });
}

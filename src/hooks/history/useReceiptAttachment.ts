import { useMutation } from '@tanstack/react-query';
import type { TransactionReference } from '../../../domain/history/annotations';
import { Refusal } from '../../../domain/refusals';
import type { PhotoSource } from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';
import { useAttachReceiptMutation } from '../../store/queries/photos';
import { generateId } from '../../utils/generateId';
import { showErrorToast } from '../../utils/toasts';

export type ReceiptAttachment = ReturnType<typeof useReceiptAttachment>;

export function useReceiptAttachment(reference: TransactionReference) {
  const { photoPicker } = useServices();
  const attachment = useAttachReceiptMutation(reference);

  const photoSelection = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
    onSuccess: result =>
      result.status === 'picked' &&
      attachment.mutate({ id: generateId(), jpeg: result.jpeg }),
    onError: () =>
      showErrorToast(
        new Refusal(
          'invalidImage',
          'That photo couldn’t be opened. Try another one.',
        ),
      ),
  });

  return {
    photoSelection,
    attachment,
    hasUnsavedPhoto: attachment.isPending || attachment.isError,
  };
}

import type { CheckSide, Deposit } from '../../../domain/deposits';
import type { MinorUnits } from '../../../domain/money';
import { Refusal } from '../../../domain/refusals';
import { requireMediaStore } from '../../services/mediaStore';
import { useServices } from '../../services/ServicesContext';
import { useWithOrphanCleanup } from '../../store/queries/orphanedMedia';
import { logFailure } from '../../utils/errors';
import type { CheckPhoto } from './useDepositForm';

interface DepositDraft extends Record<CheckSide, CheckPhoto> {
  requestKey: string;
  accountId: string;
  amount: MinorUnits;
}

type StoredImage = { storageKey: string; jpegBase64: string };

export function useSendDeposit(): (draft: DepositDraft) => Promise<Deposit> {
  const { backend, mediaStore } = useServices();
  const runWithOrphanCleanup = useWithOrphanCleanup();

  async function storePhoto({ jpeg }: CheckPhoto): Promise<string> {
    try {
      return await requireMediaStore(mediaStore).put(jpeg, 'check');
    } catch (error) {
      logFailure('storeCheckPhoto', error);
      // A `Refusal` marks the outcome as known: nothing has been sent.
      throw new Refusal(
        'invalidImage',
        'The photos couldn’t be saved, so nothing was deposited. Check your connection and this phone’s free space, then try again.',
      );
    }
  }

  async function runWithStoredImage(
    photo: CheckPhoto,
    submit: (image: StoredImage) => Promise<Deposit>,
  ) {
    const storageKey = await storePhoto(photo);
    return runWithOrphanCleanup([storageKey], () =>
      submit({ storageKey, jpegBase64: photo.jpegBase64 }),
    );
  }

  return draft =>
    runWithStoredImage(draft.front, front =>
      runWithStoredImage(draft.back, back =>
        backend.call('submitDeposit', { ...draft, front, back }),
      ),
    );
}

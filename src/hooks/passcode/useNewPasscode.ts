import { useState } from 'react';
import { validatePasscode } from '../../../domain/passcode';
import { useStoreDispatch } from '../../store';
import { savePasscode } from '../../store/thunks/passcode';
import type { PasscodeHandler } from './usePasscodeEntry';

/** Takes a new passcode twice and saves it when both entries match. */
export function useNewPasscode(onSaved: () => Promise<void> | void) {
  const dispatch = useStoreDispatch();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  const submitEntry: PasscodeHandler = async passcode => {
    if (firstEntry === null) {
      const errorMessage = validatePasscode(passcode);
      setFirstEntry(errorMessage ? null : passcode);
      return errorMessage;
    }
    if (passcode !== firstEntry) {
      setFirstEntry(null);
      return 'The two passcodes didn’t match. Start again.';
    }
    await dispatch(savePasscode(passcode));
    await onSaved();
    return null;
  };

  return { isConfirming: firstEntry !== null, submitEntry };
}

import { useStoreDispatch } from '../../store';
import { verifyPasscode } from '../../store/thunks/passcode';
import type { PasscodeHandler } from './usePasscodeEntry';

export function usePasscodeCheck(onVerified: () => void): PasscodeHandler {
  const dispatch = useStoreDispatch();
  return async passcode => {
    const { isCorrect, remainingAttempts } = await dispatch(
      verifyPasscode(passcode),
    );
    if (isCorrect) {
      onVerified();
      return null;
    }
    return remainingAttempts === 1
      ? 'Wrong passcode. One more wrong try signs you out.'
      : `Wrong passcode. ${remainingAttempts} tries left.`;
  };
}

import { useNewPasscode } from '../../hooks/passcode/useNewPasscode';
import type { Action } from '../common/ActionButton';
import { PasscodePrompt } from './PasscodePrompt';

interface Props {
  title: string;
  onSaved(): Promise<void> | void;
  footerAction: Action;
}

export function NewPasscodePrompt({ title, onSaved, footerAction }: Props) {
  const { isConfirming, submitEntry } = useNewPasscode(onSaved);
  return (
    <PasscodePrompt
      title={isConfirming ? 'Confirm your passcode' : title}
      message={
        isConfirming
          ? 'Enter the same 4 digits again.'
          : 'Choose 4 digits to unlock Tributary.'
      }
      onComplete={submitEntry}
      footerAction={footerAction}
    />
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { PasscodePrompt } from '../../components/passcode/PasscodePrompt';
import { biometryDisplay } from '../../constants/biometry';
import { useBiometricUnlock } from '../../hooks/passcode/useBiometricUnlock';
import { usePasscodeCheck } from '../../hooks/passcode/usePasscodeCheck';
import { useBackButton } from '../../hooks/useBackButton';
import { useStoreDispatch, useStoreSelector } from '../../store';
import { unlockApp } from '../../store/slices/lock';
import { selectSavedUsername } from '../../store/slices/session';
import { exitSession } from '../../store/thunks/exitSession';

export function UnlockScreen() {
  const dispatch = useStoreDispatch();
  const username = useStoreSelector(selectSavedUsername);
  const checkPasscode = usePasscodeCheck(() => dispatch(unlockApp()));
  const { biometryType, showPrompt, fallbackMessage } = useBiometricUnlock();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const biometry = biometryType ? biometryDisplay[biometryType] : undefined;

  // Back would otherwise pop the screens that the lock covers.
  useBackButton(BackHandler.exitApp);

  return (
    <>
      <PasscodePrompt
        title="Enter your passcode"
        message={fallbackMessage ?? `Signed in as ${username}`}
        onComplete={checkPasscode}
        extraKey={
          biometry && {
            icon: biometry.icon,
            label: `Unlock with ${biometry.name}`,
            onPress: showPrompt,
          }
        }
        footerAction={{
          label: 'Forgot passcode',
          onPress: () => setIsResetOpen(true),
        }}
      />
      {isResetOpen && (
        <ConfirmSheet
          icon={KeyRound}
          title="Reset your passcode?"
          message="We’ll sign you out. Sign in with your username and password to set a new passcode."
          confirm={{
            label: 'Sign out and reset',
            onPress: () => dispatch(exitSession('passcodeForgotten')),
          }}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </>
  );
}

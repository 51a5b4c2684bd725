import { useState } from 'react';
import { NewPasscodePrompt } from '../../components/passcode/NewPasscodePrompt';
import { PasscodePrompt } from '../../components/passcode/PasscodePrompt';
import { usePasscodeCheck } from '../../hooks/passcode/usePasscodeCheck';
import type { RouteProps } from '../../types/routes';
import { showSuccessToast } from '../../utils/toasts';

export function ChangePasscodeScreen({
  navigation,
}: RouteProps<'ChangePasscode'>) {
  const [isVerified, setIsVerified] = useState(false);
  const checkPasscode = usePasscodeCheck(() => setIsVerified(true));
  const cancelAction = { label: 'Cancel', onPress: navigation.goBack };

  function handleSaved() {
    showSuccessToast('Passcode changed');
    navigation.goBack();
  }

  return isVerified ? (
    <NewPasscodePrompt
      title="Create a new passcode"
      onSaved={handleSaved}
      footerAction={cancelAction}
    />
  ) : (
    <PasscodePrompt
      title="Enter your current passcode"
      message="This confirms that it’s you."
      onComplete={checkPasscode}
      footerAction={cancelAction}
    />
  );
}

import { NewPasscodePrompt } from '../../components/passcode/NewPasscodePrompt';
import { useStoreDispatch } from '../../store';
import { exitSession } from '../../store/thunks/exitSession';
import { finishPasscodeSetup } from '../../store/thunks/setup';

export function PasscodeSetupScreen() {
  const dispatch = useStoreDispatch();
  return (
    <NewPasscodePrompt
      title="Create a passcode"
      onSaved={() => dispatch(finishPasscodeSetup())}
      footerAction={{
        label: 'Sign out',
        onPress: () => dispatch(exitSession('signedOut')),
      }}
    />
  );
}

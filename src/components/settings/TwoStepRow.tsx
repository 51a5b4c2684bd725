import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { usePasswordGate } from '../../hooks/session/usePasswordGate';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { useProfileQuery } from '../../store/queries/profile';
import { showErrorToast } from '../../utils/toasts';
import { SwitchRow } from '../common/SwitchRow';
import { PasswordSheet } from '../session/PasswordSheet';
import { UnloadedSettingRow } from './UnloadedSettingRow';

const CONTENT_PROPS = { icon: ShieldCheck, title: 'Two-step sign-in' };

export function TwoStepRow() {
  const profile = useProfileQuery();
  const { backend } = useServices();
  const { prompt, sendWithPassword } = usePasswordGate();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: (isEnabled: boolean) =>
      sendWithPassword(() => backend.call('setTwoStepSignIn', { isEnabled })),
    onError: showErrorToast,
  });

  if (!profile.data) {
    return <UnloadedSettingRow source={profile} {...CONTENT_PROPS} />;
  }
  const setting = profile.data.twoStepSignIn;
  return (
    <>
      <SwitchRow
        {...CONTENT_PROPS}
        detail={
          setting === 'required'
            ? 'The bank requires this for you'
            : 'Each device needs an emailed code once'
        }
        isOn={mutation.isPending ? mutation.variables : setting !== 'off'}
        isDisabled={setting === 'required' || mutation.isPending || !isOnline}
        onChange={isEnabled => mutation.mutate(isEnabled)}
      />
      {prompt && <PasswordSheet {...prompt} />}
    </>
  );
}

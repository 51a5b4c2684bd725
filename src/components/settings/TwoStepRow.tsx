import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { User } from '../../../domain/users';
import { usePasswordGate } from '../../hooks/session/usePasswordGate';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../utils/toasts';
import { SwitchRow } from '../common/SwitchRow';
import { PasswordSheet } from '../session/PasswordSheet';

interface Props {
  setting: User['twoStepSignIn'];
}

export function TwoStepRow({ setting }: Props) {
  const { backend } = useServices();
  const { prompt, sendWithPassword } = usePasswordGate();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: (isEnabled: boolean) =>
      sendWithPassword(() => backend.call('setTwoStepSignIn', { isEnabled })),
    onError: showErrorToast,
  });
  return (
    <>
      <SwitchRow
        icon={ShieldCheck}
        title="Two-step sign-in"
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

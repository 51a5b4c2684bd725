import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import type { Preferences } from '../../../domain/preferences';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavePreferencesMutation } from '../../store/queries/preferences';
import { showErrorToast } from '../../utils/toasts';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';

interface Props {
  savedPreferences: Preferences;
}

const SWITCHES = [
  {
    name: 'isPushEnabled',
    icon: Bell,
    title: 'Push alerts',
    detail: 'When off, they are emailed instead',
  },
  {
    name: 'emailsUnseenPush',
    icon: Mail,
    title: 'Email missed alerts',
    detail: 'Push can’t reach you while the app is closed',
  },
] as const;

export function NotificationPreferences({ savedPreferences }: Props) {
  const mutation = useSavePreferencesMutation();
  const isOnline = useIsOnline();
  const preferences = mutation.isPending
    ? mutation.variables
    : savedPreferences;
  return (
    <RowGroup
      title="Notifications"
      footnote="Messages about security, payments and deposits are always emailed."
    >
      {SWITCHES.map(({ name, ...content }) => (
        <SwitchRow
          key={name}
          isOn={preferences[name]}
          isDisabled={mutation.isPending || !isOnline}
          onChange={isOn =>
            mutation.mutate(
              { ...preferences, [name]: isOn },
              { onError: showErrorToast },
            )
          }
          {...content}
        />
      ))}
    </RowGroup>
  );
}

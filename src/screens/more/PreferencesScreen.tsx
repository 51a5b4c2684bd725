import KeyRound from 'lucide-react-native/icons/key-round';
import { NotificationAccessBanner } from '../../components/alerts/NotificationAccessBanner';
import { ActionRow } from '../../components/common/ActionRow';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { BiometricSwitchRow } from '../../components/passcode/BiometricSwitchRow';
import { BankContacts } from '../../components/settings/BankContacts';
import { NotificationPreferences } from '../../components/settings/NotificationPreferences';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { TwoStepRow } from '../../components/settings/TwoStepRow';
import { useBiometryType } from '../../hooks/passcode/useBiometryType';
import { usePreferencesQuery } from '../../store/queries/preferences';
import type { RouteProps } from '../../types/routes';

export function PreferencesScreen({ navigation }: RouteProps<'Preferences'>) {
  const biometryType = useBiometryType();
  const preferencesQuery = usePreferencesQuery();
  return (
    <ScreenLayout>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <OfflineNotice />
      <ScreenContent>
        <RowGroup title="Security">
          <ActionRow
            icon={KeyRound}
            title="Change passcode"
            onPress={() => navigation.navigate('ChangePasscode')}
          />
          {biometryType && <BiometricSwitchRow biometryType={biometryType} />}
          <TwoStepRow />
        </RowGroup>
        <NotificationAccessBanner />
        <LoadableContent
          source={preferencesQuery}
          subject="your notification preferences"
        >
          {preferences => (
            <NotificationPreferences savedPreferences={preferences} />
          )}
        </LoadableContent>
        <BankContacts />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </ScreenContent>
    </ScreenLayout>
  );
}

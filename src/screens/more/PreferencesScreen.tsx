import KeyRound from 'lucide-react-native/icons/key-round';
import { ActionRow } from '../../components/common/ActionRow';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { BiometricSwitchRow } from '../../components/passcode/BiometricSwitchRow';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { useBiometryType } from '../../hooks/passcode/useBiometryType';
import type { RouteProps } from '../../types/routes';

export function PreferencesScreen({ navigation }: RouteProps<'Preferences'>) {
  const biometryType = useBiometryType();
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
        </RowGroup>
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </ScreenContent>
    </ScreenLayout>
  );
}

import Settings from 'lucide-react-native/icons/settings';
import { ActionRow } from '../../components/common/ActionRow';
import { AppText } from '../../components/common/AppText';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { useProfileQuery } from '../../store/queries/profile';
import type { RouteProps } from '../../types/routes';

export function MoreScreen({ navigation }: RouteProps<'More'>) {
  const profile = useProfileQuery().data;
  return (
    <ScreenLayout>
      <ScreenHeader title="More">
        {profile && (
          <AppText color="headerTextSecondary">
            Signed in as {profile.fullName}
          </AppText>
        )}
      </ScreenHeader>
      <OfflineNotice />
      <ScreenContent>
        <RowGroup>
          <ActionRow
            icon={Settings}
            title="Settings"
            detail="Passcode and unlocking"
            onPress={() => navigation.navigate('Preferences')}
          />
          <SignOutRow />
        </RowGroup>
      </ScreenContent>
    </ScreenLayout>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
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
            icon={Bell}
            title="Alerts"
            detail="Know when a balance is low"
            onPress={() => navigation.navigate('Alerts')}
          />
          <ActionRow
            icon={FileText}
            title="Statements"
            detail="View and save each month"
            onPress={() => navigation.navigate('Statements')}
          />
          <ActionRow
            icon={MapPin}
            title="Branches and ATMs"
            detail="Hours and directions"
            onPress={() => navigation.navigate('Finder')}
          />
        </RowGroup>
        <RowGroup>
          <ActionRow
            icon={Settings}
            title="Settings"
            detail="Security, notifications and contacts"
            onPress={() => navigation.navigate('Preferences')}
          />
          <SignOutRow />
        </RowGroup>
      </ScreenContent>
    </ScreenLayout>
  );
}

import Link from 'lucide-react-native/icons/link';
import { AccountsHeader } from '../../components/accounts/AccountsHeader';
import { InstitutionSection } from '../../components/accounts/InstitutionSection';
import { QuickActions } from '../../components/accounts/QuickActions';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { RefusedEdits } from '../../components/history/RefusedEdits';
import { UnfinishedNotes } from '../../components/history/UnfinishedNotes';
import { UpcomingShortfalls } from '../../components/outlook/ShortfallWarnings';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useRefresh } from '../../hooks/accounts/useRefresh';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { RouteProps } from '../../types/routes';

export function AccountsScreen({ navigation }: RouteProps<'Accounts'>) {
  const portfolio = usePortfolio();
  const refresh = useRefresh();
  const isDisabled = !useIsOnline();
  // A short window scrolls the quick actions, to leave room for the accounts.
  const { isShort } = useWindowSize();
  const handleLink = () => navigation.navigate('InstitutionSearch');

  return (
    <ScreenLayout>
      <AccountsHeader portfolio={portfolio.data} refresh={refresh}>
        {!isShort && <QuickActions placement="header" onLink={handleLink} />}
      </AccountsHeader>
      <OfflineNotice />
      <ScreenContent refresh={refresh}>
        {isShort && <QuickActions placement="page" onLink={handleLink} />}
        <RefusedEdits />
        <UnfinishedNotes />
        <UpcomingShortfalls />
        <LoadableContent source={portfolio} subject="your accounts">
          {({ groups }) => (
            <>
              {groups.map(group => (
                <InstitutionSection
                  key={group.institution.id}
                  group={group}
                  onOpenInstitution={() =>
                    navigation.navigate('InstitutionDetail', {
                      institutionId: group.institution.id,
                    })
                  }
                />
              ))}
              {groups.every(group => group.institution.source === 'own') && (
                <EmptyState
                  icon={Link}
                  title="See all your money here"
                  message="Add your accounts at other banks, credit unions and card issuers."
                  action={{
                    label: 'Link an account',
                    isDisabled,
                    onPress: handleLink,
                  }}
                />
              )}
            </>
          )}
        </LoadableContent>
      </ScreenContent>
    </ScreenLayout>
  );
}

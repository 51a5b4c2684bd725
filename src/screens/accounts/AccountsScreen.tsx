import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { InstitutionSection } from '../../components/accounts/InstitutionSection';
import { NetTotal } from '../../components/accounts/NetTotal';
import { QuickActions } from '../../components/accounts/QuickActions';
import { Wordmark } from '../../components/common/BrandMark';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { RefusedEdits } from '../../components/history/RefusedEdits';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useRefresh } from '../../hooks/accounts/useRefresh';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RouteProps } from '../../types/routes';

export function AccountsScreen({ navigation }: RouteProps<'Accounts'>) {
  const portfolio = usePortfolio();
  const refresh = useRefresh();
  const isDisabled = !useIsOnline();
  const handleLink = () => navigation.navigate('InstitutionSearch');

  return (
    <ScreenLayout>
      <ScreenHeader
        title={<Wordmark />}
        actions={
          <>
            <IconButton
              icon={Search}
              label="Search transactions"
              onPress={() => navigation.navigate('TransactionSearch')}
            />
            <IconButton
              icon={RefreshCw}
              label="Refresh"
              isBusy={refresh.isRefreshing}
              isDisabled={isDisabled}
              onPress={refresh.startRefresh}
            />
          </>
        }
      >
        {portfolio.data && <NetTotal portfolio={portfolio.data} />}
        <QuickActions
          actions={[
            {
              icon: Link,
              label: 'Link account',
              isDisabled,
              onPress: handleLink,
            },
          ]}
        />
      </ScreenHeader>
      <OfflineNotice />
      <ScreenContent refresh={refresh}>
        <RefusedEdits />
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

import BellPlus from 'lucide-react-native/icons/bell-plus';
import Landmark from 'lucide-react-native/icons/landmark';
import { AppText } from '../../components/common/AppText';
import { DeferWhileBlurred } from '../../components/common/DeferWhileBlurred';
import { EmptyState } from '../../components/common/EmptyState';
import { HeaderTotal } from '../../components/common/HeaderTotal';
import { IconButton } from '../../components/common/IconButton';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ExportButton } from '../../components/history/ExportButton';
import { SearchableHistory } from '../../components/history/SearchableHistory';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useTransactionSearch } from '../../hooks/history/useTransactionSearch';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import type { RouteProps } from '../../types/routes';
import {
  describeBalance,
  describeCurrentBalance,
  formatAccountName,
  joinDetails,
} from '../../utils/accountText';

export function AccountDetailScreen({
  navigation,
  route,
}: RouteProps<'AccountDetail'>) {
  const { accountId } = route.params;
  const portfolio = usePortfolio().data;
  const search = useTransactionSearch(accountId);
  const formatInstant = useInstantFormatter();
  const account = portfolio?.accountsById.get(accountId);

  if (!account) {
    return (
      <ScreenLayout>
        <ScreenHeader title="Account" onBack={navigation.goBack} />
        <EmptyState
          icon={Landmark}
          title="No longer linked"
          message="This account was removed."
        />
      </ScreenLayout>
    );
  }

  const balance = describeBalance(account);
  const isStale = portfolio?.staleAccounts.includes(account);
  return (
    <DeferWhileBlurred>
      <ScreenLayout>
        <ScreenHeader
          title={formatAccountName(account)}
          onBack={navigation.goBack}
          actions={
            <>
              <ExportButton search={search} />
              {account.availableBalance !== null && (
                <IconButton
                  icon={BellPlus}
                  label="Low-balance alerts"
                  onPress={() => navigation.navigate('Alerts', { accountId })}
                />
              )}
            </>
          }
        >
          <HeaderTotal text={balance.amount} />
          <AppText variant="detail" color="headerTextSecondary">
            {joinDetails([
              balance.caption,
              describeCurrentBalance(account),
              isStale &&
                `Stale since ${formatInstant(account.balanceUpdatedAt)}`,
            ])}
          </AppText>
        </ScreenHeader>
        <OfflineNotice />
        <SearchableHistory search={search} />
      </ScreenLayout>
    </DeferWhileBlurred>
  );
}

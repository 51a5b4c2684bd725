import BellPlus from 'lucide-react-native/icons/bell-plus';
import Landmark from 'lucide-react-native/icons/landmark';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { FreezeWhileBlurred } from '../../components/common/FreezeWhileBlurred';
import { HeaderTotal } from '../../components/common/HeaderTotal';
import { IconButton } from '../../components/common/IconButton';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ExportButton } from '../../components/history/ExportButton';
import { SearchableHistory } from '../../components/history/SearchableHistory';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useTransactionSearch } from '../../hooks/history/useTransactionSearch';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { RouteProps } from '../../types/routes';
import {
  describeBalance,
  describeCurrentBalance,
  formatMask,
} from '../../utils/accountText';
import { joinDetails, toSpokenText } from '../../utils/detailText';

export function AccountDetailScreen({
  navigation,
  route,
}: RouteProps<'AccountDetail'>) {
  const { accountId } = route.params;
  const portfolio = usePortfolio();
  const search = useTransactionSearch(accountId);
  const formatInstant = useInstantFormatter();
  const { isShort } = useWindowSize();
  const account = portfolio.data?.accountsById.get(accountId);

  if (!account) {
    return (
      <ScreenLayout>
        <ScreenHeader title="Account" onBack={navigation.goBack} />
        <LoadableContent source={portfolio} subject="this account">
          {() => (
            <EmptyState
              icon={Landmark}
              title="No longer linked"
              message="This account was removed."
            />
          )}
        </LoadableContent>
      </ScreenLayout>
    );
  }

  const balance = describeBalance(account);
  const isStale = portfolio.data?.staleAccounts.includes(account);
  const detail = joinDetails([
    formatMask(account.mask),
    balance.caption,
    describeCurrentBalance(account),
    isStale && `Stale since ${formatInstant(account.balanceUpdatedAt)}`,
  ]);
  // Above the keyboard, a short window needs this space for the results.
  const showsBalance = !isShort || search.filter.text === '';
  return (
    <FreezeWhileBlurred>
      <ScreenLayout>
        <ScreenHeader
          title={account.name}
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
          {showsBalance && (
            <>
              <HeaderTotal text={balance.amount} />
              <AppText
                aria-label={toSpokenText(detail)}
                variant="detail"
                color="headerTextSecondary"
              >
                {detail}
              </AppText>
            </>
          )}
        </ScreenHeader>
        <OfflineNotice />
        <SearchableHistory search={search} />
      </ScreenLayout>
    </FreezeWhileBlurred>
  );
}

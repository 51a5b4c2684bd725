import { FreezeWhileBlurred } from '../../components/common/FreezeWhileBlurred';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ExportButton } from '../../components/history/ExportButton';
import { SearchableHistory } from '../../components/history/SearchableHistory';
import { useTransactionSearch } from '../../hooks/history/useTransactionSearch';
import type { RouteProps } from '../../types/routes';

export function TransactionSearchScreen({
  navigation,
}: RouteProps<'TransactionSearch'>) {
  const search = useTransactionSearch(undefined);
  return (
    <FreezeWhileBlurred>
      <ScreenLayout>
        <ScreenHeader
          title="All transactions"
          onBack={navigation.goBack}
          actions={<ExportButton search={search} />}
        />
        <OfflineNotice />
        <SearchableHistory search={search} isAcrossAccounts />
      </ScreenLayout>
    </FreezeWhileBlurred>
  );
}

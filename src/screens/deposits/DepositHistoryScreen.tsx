import { FlashList } from '@shopify/flash-list';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { DepositCard } from '../../components/deposits/DepositCard';
import { PAGE_PADDING } from '../../constants/theme';
import { useDepositsQuery } from '../../store/queries/deposits';
import type { RouteProps } from '../../types/routes';

export function DepositHistoryScreen({
  navigation,
}: RouteProps<'DepositHistory'>) {
  const depositsQuery = useDepositsQuery();
  return (
    <ScreenLayout>
      <ScreenHeader title="Deposit history" onBack={navigation.goBack} />
      <OfflineNotice />
      <LoadableContent source={depositsQuery} subject="your deposits">
        {deposits =>
          deposits.length === 0 ? (
            <EmptyState
              icon={ScanLine}
              title="No deposits yet"
              message="Checks that you deposit with this app appear here."
              action={{
                label: 'Deposit a check',
                onPress: () => navigation.popTo('Deposit'),
              }}
            />
          ) : (
            <FlashList
              data={deposits}
              keyExtractor={deposit => deposit.id}
              renderItem={({ item }) => <DepositCard deposit={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
            />
          )
        }
      </LoadableContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { padding: PAGE_PADDING },
});

import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../../domain/calendarText';
import { formatSignedMoney } from '../../../domain/money';
import type { Pairing } from '../../../domain/outlook/pairing';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { MoneyRow } from '../../components/common/MoneyRow';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useDismissal } from '../../hooks/outlook/useDismissal';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../types/routes';
import { joinDetails } from '../../utils/detailText';
import { getRowIcon } from '../../utils/transactionDisplay';

function PairingGroup({ outgoing, incoming }: Pairing) {
  const navigation = useNavigation();
  const today = useToday();
  const accounts = usePortfolio().data?.accountsById;
  const { isDismissed, buttonProps } = useDismissal({
    kind: 'pairing',
    targetId: outgoing.id,
    accountId: outgoing.accountId,
  });
  return (
    <RowGroup title={isDismissed ? 'Counted as money in and out' : 'Left out'}>
      {[outgoing, incoming].map(row => {
        const account = accounts?.get(row.accountId);
        return (
          <MoneyRow
            key={row.id}
            icon={getRowIcon(row)}
            title={row.description}
            detail={joinDetails([formatDate(row.date, today), account?.name])}
            amount={formatSignedMoney(row.amount, account?.currency)}
            onPress={() => navigation.navigate('TransactionDetail', { row })}
          />
        );
      })}
      <ActionButton
        variant="text"
        label={isDismissed ? 'Pair again' : 'Undo pairing'}
        {...buttonProps}
      />
    </RowGroup>
  );
}

export function PairingsScreen({ navigation, route }: RouteProps<'Pairings'>) {
  return (
    <ScreenLayout>
      <ScreenHeader title="Between your accounts" onBack={navigation.goBack} />
      <OfflineNotice />
      <ScreenContent>
        <AppText color="textSecondary">
          These look like money moved between your own accounts, so they aren’t
          counted as income or spending.
        </AppText>
        {route.params.pairings.map(pairing => (
          <PairingGroup key={pairing.outgoing.id} {...pairing} />
        ))}
      </ScreenContent>
    </ScreenLayout>
  );
}

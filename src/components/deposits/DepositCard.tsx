import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../domain/calendarText';
import type { Deposit } from '../../../domain/deposits';
import { formatMoney } from '../../../domain/money';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useToday } from '../../hooks/useToday';
import { DEPOSIT_STATUSES } from '../../utils/depositText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { MoneyRow } from '../common/MoneyRow';
import { Surface } from '../common/Surface';
import { CheckThumbnails } from './CheckThumbnails';

interface Props {
  deposit: Deposit;
}

export function DepositCard({ deposit }: Props) {
  const navigation = useNavigation();
  const account = usePortfolio().data?.accountsById.get(deposit.accountId);
  const today = useToday();
  const status = DEPOSIT_STATUSES[deposit.status];
  return (
    <Surface style={styles.card}>
      <MoneyRow
        icon={ScanLine}
        title={account?.name ?? 'Check deposit'}
        detail={formatDate(deposit.submittedOn, today)}
        amount={formatMoney(deposit.amount)}
        marksLabel={status.label}
        onPress={() =>
          navigation.navigate('DepositDetail', { depositId: deposit.id })
        }
      >
        <Badge {...status} />
      </MoneyRow>
      <View style={styles.body}>
        {deposit.reason !== null && (
          <AppText variant="message" color="error">
            {deposit.reason}
          </AppText>
        )}
        <CheckThumbnails deposit={deposit} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  body: { gap: 10, paddingHorizontal: 14, paddingBottom: 14 },
});

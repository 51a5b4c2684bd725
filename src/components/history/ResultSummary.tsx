import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { sumRowsByCurrency } from '../../../domain/history/rows';
import { formatSignedMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import type { TransactionResults } from '../../hooks/history/useTransactionSearch';
import { joinDetails } from '../../utils/detailText';
import { AppText } from '../common/AppText';

interface Props {
  results: TransactionResults;
}

export function ResultSummary({ results: { rows, accounts } }: Props) {
  const totals = useMemo(
    () => [...sumRowsByCurrency(rows, accounts)],
    [rows, accounts],
  );
  return (
    <AppText
      testID="result-summary"
      aria-live="polite"
      variant="label"
      color="textSecondary"
      style={styles.summary}
    >
      {joinDetails([
        formatCount(rows.length, 'transaction'),
        ...totals.map(([currency, total]) =>
          formatSignedMoney(total, currency),
        ),
      ])}
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 20, paddingTop: 12, paddingBottom: 4 },
});

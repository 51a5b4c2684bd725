import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { getMonth } from '../../../domain/calendar';
import { formatMonth } from '../../../domain/calendarText';
import { formatMoney } from '../../../domain/money';
import {
  type MonthlyFlow,
  type RowTotal,
  type Spending,
  summarizeTags,
} from '../../../domain/outlook/spending';
import { useAnnotations } from '../../hooks/history/useAnnotations';
import { ActionRow } from '../common/ActionRow';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/RowGroup';
import { AmountBar } from './AmountBar';

interface Props {
  spending: Spending;
  selectedFlow: MonthlyFlow;
  currency: string;
}

export function SpendingReport({ spending, selectedFlow, currency }: Props) {
  const navigation = useNavigation();
  const annotations = useAnnotations();
  const tagTotals = annotations.data
    ? summarizeTags(selectedFlow.moneyOut.rows, annotations.data)
    : [];
  const largestFlow = Math.max(
    1,
    ...spending.flows.flatMap(flow => [
      flow.moneyIn.total,
      flow.moneyOut.total,
    ]),
  );
  const pairings = spending.pairings.filter(({ outgoing, incoming }) =>
    [outgoing, incoming].some(row => getMonth(row.date) === selectedFlow.month),
  );
  const hasRows =
    selectedFlow.moneyIn.rows.length + selectedFlow.moneyOut.rows.length > 0;

  function getBarProps(
    label: string,
    month: string,
    { total, rows }: RowTotal,
    fullWidthAmount: number,
  ) {
    const title = `${label}, ${formatMonth(month)}`;
    return {
      label,
      spokenLabel: title,
      amountText: formatMoney(total, currency),
      fraction: total / fullWidthAmount,
      onPress: () => navigation.navigate('TransactionGroup', { title, rows }),
    };
  }

  function renderFlow({ month, moneyIn, moneyOut }: MonthlyFlow) {
    return (
      <RowGroup
        key={month}
        title={month === selectedFlow.month ? undefined : formatMonth(month)}
      >
        <AmountBar
          color="success"
          {...getBarProps('Money in', month, moneyIn, largestFlow)}
        />
        <AmountBar
          color="highlightText"
          {...getBarProps('Money out', month, moneyOut, largestFlow)}
        />
      </RowGroup>
    );
  }

  return (
    <>
      {renderFlow(selectedFlow)}
      {!hasRows && (
        <Banner
          tone="neutral"
          message={`No income or spending in ${formatMonth(selectedFlow.month)}.`}
        />
      )}
      {!annotations.data && annotations.error && (
        <Banner
          tone="error"
          message="We couldn’t load your tags."
          action={{ label: 'Try again', onPress: annotations.refetch }}
        />
      )}
      {tagTotals.length > 0 && (
        <RowGroup
          title="Money out by tag"
          footnote={
            tagTotals.some(({ tag }) => tag)
              ? 'A transaction with two tags appears under both, and counts once in the total.'
              : 'Open a transaction and add a tag to see where your money goes.'
          }
        >
          {tagTotals.map(tagTotal => (
            <AmountBar
              key={tagTotal.tag ?? ''}
              color="accent"
              {...getBarProps(
                tagTotal.tag ?? 'No tag',
                selectedFlow.month,
                tagTotal,
                selectedFlow.moneyOut.total,
              )}
            />
          ))}
        </RowGroup>
      )}
      {pairings.length > 0 && (
        <RowGroup>
          <ActionRow
            icon={ArrowLeftRight}
            title="Between your accounts"
            detail="Transfers and card payments are left out"
            onPress={() => navigation.navigate('Pairings', { pairings })}
          />
        </RowGroup>
      )}
      {spending.flows
        .filter(flow => flow.month < selectedFlow.month)
        .map(renderFlow)}
    </>
  );
}

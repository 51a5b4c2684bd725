import { memo } from 'react';
import type { Account } from '../../../domain/accounts';
import { formatDateWithWeekday } from '../../../domain/calendarText';
import type { HistoryRow } from '../../../domain/history/digest';
import { formatAccountName } from '../../utils/accountText';
import { STATUS_LABELS } from '../../utils/transactionDisplay';
import { DetailRow } from '../common/DetailRow';
import { RowGroup } from '../common/RowGroup';

interface Props {
  row: HistoryRow;
  account: Account | undefined;
}

export const TransactionFields = memo(function TransactionFieldsContent({
  row,
  account,
}: Props) {
  return (
    <RowGroup>
      <DetailRow label="Description" value={row.description} />
      <DetailRow label="Date" value={formatDateWithWeekday(row.date)} />
      {account && (
        <DetailRow label="Account" value={formatAccountName(account)} />
      )}
      <DetailRow label="Status" value={STATUS_LABELS[row.status]} />
    </RowGroup>
  );
});

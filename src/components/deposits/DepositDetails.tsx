import { bankConfig } from '../../../domain/bankConfig';
import { formatDateWithWeekday } from '../../../domain/calendarText';
import type { Deposit } from '../../../domain/deposits';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { DEPOSIT_STATUSES } from '../../utils/depositText';
import { Banner } from '../common/Banner';
import { DetailList } from '../common/DetailList';
import { SummaryBox } from '../common/SummaryBox';

interface Props {
  deposit: Deposit;
}

export function DepositDetails({ deposit }: Props) {
  const account = usePortfolio().data?.accountsById.get(deposit.accountId);
  return (
    <>
      <SummaryBox
        caption={`To ${account?.name ?? 'your account'}`}
        amount={deposit.amount}
      />
      {deposit.status === 'rejected' ? (
        <Banner tone="error" message={deposit.reason} />
      ) : (
        <Banner
          tone="neutral"
          message={`Keep the paper check for ${bankConfig.paperCheckRetentionDays} days after it’s accepted, then shred it.`}
        />
      )}
      <DetailList
        valuesByLabel={{
          Status: DEPOSIT_STATUSES[deposit.status].label,
          Confirmation: deposit.confirmation,
          'Counts as received': formatDateWithWeekday(deposit.receivedOn),
        }}
      />
    </>
  );
}

import type { Account } from '../../../domain/accounts';
import { addMonths, getMonth } from '../../../domain/calendar';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useOutlookHistory } from '../../hooks/outlook/useOutlookHistory';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useToday } from '../../hooks/useToday';
import { Banner } from '../common/Banner';

interface Props {
  account: Account;
}

const MIN_HISTORY_MONTHS = 3;

export function ForecastCaveats({ account }: Props) {
  const formatInstant = useInstantFormatter();
  const history = useOutlookHistory();
  const isStale = usePortfolio().data?.staleAccounts.some(
    ({ id }) => id === account.id,
  );
  const requiredMonth = addMonths(getMonth(useToday()), -MIN_HISTORY_MONTHS);
  const hasEnoughHistory = history.data?.some(
    digest => digest.accountId === account.id && digest.month <= requiredMonth,
  );
  return (
    <>
      {isStale && (
        <Banner
          tone="warning"
          message={`This starts from a stale balance, last updated ${formatInstant(account.balanceUpdatedAt)}.`}
        />
      )}
      {!hasEnoughHistory && !history.isPartial && (
        <Banner
          tone="neutral"
          message={`${account.name} has less than three months of history, so some pay and bills may be missing.`}
        />
      )}
    </>
  );
}

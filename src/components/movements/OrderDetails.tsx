import type { CalendarDate } from '../../../domain/calendar';
import { formatDateWithWeekday } from '../../../domain/calendarText';
import type { Order } from '../../../domain/movements/order';
import { formatMobileNumber, type PayeeDetails } from '../../../domain/payees';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useToday } from '../../hooks/useToday';
import { formatAccountName } from '../../utils/accountText';
import { describeRepeat, formatBillerMask } from '../../utils/movementText';
import { DetailList } from '../common/DetailList';

interface Props {
  order: Order;
  payee?: PayeeDetails;
  expectedOn?: CalendarDate | null;
}

export function OrderDetails({ order, payee, expectedOn }: Props) {
  const accounts = usePortfolio().data?.accountsById;
  const today = useToday();

  function getAccountName(accountId: string) {
    const account = accounts?.get(accountId);
    return account && formatAccountName(account);
  }

  return (
    <DetailList
      valuesByLabel={{
        From: getAccountName(order.fromAccountId),
        To: order.type === 'transfer' && getAccountName(order.toAccountId),
        'Biller account':
          payee?.kind === 'company' && formatBillerMask(payee.billerAccount),
        Email: payee?.kind === 'person' && payee.email,
        Mobile:
          payee?.kind === 'person' &&
          payee.mobile &&
          formatMobileNumber(payee.mobile),
        'Send on': formatDateWithWeekday(order.sendOn, today),
        'Expected by': expectedOn && formatDateWithWeekday(expectedOn, today),
        Repeats: describeRepeat(order.repeat),
        Memo: order.type === 'payment' && order.memo,
      }}
    />
  );
}

import type { Account } from '../accounts';
import { addDays, type CalendarDate } from '../calendar';
import { formatDate, formatDayPhrase } from '../calendarText';
import { checkLimit, type DailyLimit, type LimitKind } from '../limits';
import { formatMoney, toMinorUnits } from '../money';
import { isDepositAccount } from '../netTotal';
import type { PayeeKind } from '../payees';
import type { RefusalCode } from '../refusals';
import type { Order } from './order';

const MAX_DAYS_AHEAD = 366;

export const FUNDING_ACCOUNT_MESSAGE =
  'Choose a checking or savings account at this bank.';

export const SAME_ACCOUNT_VIOLATION: OrderViolation = {
  code: 'invalidAccount',
  field: 'destinationId',
  message: 'Choose two different accounts.',
};

interface OrderContext {
  today: CalendarDate;
  fromAccount: Account;
  /** Null for a payment. */
  toAccount: Account | null;
  /** The limit on `order.sendOn`, or null if none applies. */
  dailyLimit: DailyLimit | null;
}

export interface OrderViolation {
  code: RefusalCode;
  /** The form field that the customer should change. */
  field: 'fromAccountId' | 'destinationId' | 'amount' | 'sendOn' | 'endOn';
  message: string;
}

interface AmountViolation extends OrderViolation {
  /** `message` in the past tense, for the permanent record of a failed item. */
  failureReason: string;
}

/** Only these accounts fund transfers and payments, or take deposits. */
export function isFundingAccount(account: Account): boolean {
  return account.source === 'own' && isDepositAccount(account);
}

export function getLatestSendDate(today: CalendarDate): CalendarDate {
  return addDays(today, MAX_DAYS_AHEAD);
}

/** Payments to companies have no daily limit. */
export function getLimitKind(
  orderType: Order['type'],
  payeeKind: PayeeKind | undefined,
): Exclude<LimitKind, 'deposits'> | null {
  if (orderType === 'transfer') {
    return 'transfers';
  }
  return payeeKind === 'person' ? 'personPayments' : null;
}

function checkAccounts({
  fromAccount,
  toAccount,
}: OrderContext): OrderViolation | null {
  const code = 'invalidAccount';
  if (!isFundingAccount(fromAccount)) {
    return {
      code,
      field: 'fromAccountId',
      message: FUNDING_ACCOUNT_MESSAGE,
    };
  }
  if (toAccount?.source === 'external') {
    return {
      code,
      field: 'destinationId',
      message: 'Linked accounts are view-only. Choose an account at this bank.',
    };
  }
  if (toAccount?.id === fromAccount.id) {
    return SAME_ACCOUNT_VIOLATION;
  }
  return null;
}

export function checkLatestSendDate(
  sendOn: CalendarDate,
  today: CalendarDate,
): OrderViolation | null {
  return sendOn > getLatestSendDate(today)
    ? {
        code: 'invalidDate',
        field: 'sendOn',
        message: 'Choose a date within the next year.',
      }
    : null;
}

function checkDates(
  { sendOn, repeat }: Order,
  today: CalendarDate,
): OrderViolation | null {
  const code = 'invalidDate';
  if (sendOn < today) {
    return {
      code,
      field: 'sendOn',
      message: `That date has passed. Choose ${formatDate(today, today)} or later.`,
    };
  }
  if (repeat?.endOn && repeat.endOn < sendOn) {
    return {
      code,
      field: 'endOn',
      message: 'The end date can’t be before the first date.',
    };
  }
  return null;
}

/** The job that runs due items repeats this check on the day itself. */
export function checkAmount(
  { type, amount, sendOn }: Pick<Order, 'type' | 'amount' | 'sendOn'>,
  { today, fromAccount, toAccount, dailyLimit }: OrderContext,
): AmountViolation | null {
  const field = 'amount';
  const available = toMinorUnits(
    Math.max(fromAccount.availableBalance ?? 0, 0),
  );
  if ((type === 'transfer' || sendOn <= today) && amount > available) {
    return {
      code: 'insufficientFunds',
      field,
      message: `${fromAccount.name} has only ${formatMoney(available)} available.`,
      failureReason: `${fromAccount.name} had only ${formatMoney(available)} available.`,
    };
  }
  const owed = toMinorUnits(Math.max(-(toAccount?.currentBalance ?? 0), 0));
  if (toAccount?.type === 'loan' && amount > owed) {
    return {
      code: 'exceedsAmountOwed',
      field,
      message: `Only ${formatMoney(owed)} is owed on ${toAccount.name}.`,
      failureReason: `Only ${formatMoney(owed)} was owed on ${toAccount.name}.`,
    };
  }
  const limitMessage =
    dailyLimit &&
    checkLimit(amount, dailyLimit, formatDayPhrase(sendOn, today));
  if (dailyLimit && limitMessage) {
    return {
      code: 'limitExceeded',
      field,
      message: limitMessage,
      failureReason: `Only ${formatMoney(dailyLimit.remaining)} of your daily limit was left.`,
    };
  }
  return null;
}

/** The form and the server both apply these rules to a new order. */
export function checkOrder(
  order: Order,
  context: OrderContext,
): OrderViolation | null {
  return (
    checkAccounts(context) ??
    checkLatestSendDate(order.sendOn, context.today) ??
    checkDates(order, context.today) ??
    checkAmount(order, context)
  );
}

import type { AccountType } from '../../domain/accounts';
import {
  addDays,
  type CalendarDate,
  getWeekday,
  toEpochDay,
} from '../../domain/calendar';
import {
  CLOSING_BALANCES,
  MERCHANTS,
  MINIMUM_CHECKING_BALANCE,
  MONTHLY_BILLS,
  ONE_OFF_MERCHANTS,
  PAY_AMOUNT,
  REPRICED_SUBSCRIPTION,
  SAVINGS_INTEREST,
  SAVINGS_TRANSFER,
} from './householdBudget';
import { isPayeeName } from './householdPayees';
import {
  filterByDayOfMonth,
  generateBills,
  generateCardPayments,
  generatePurchases,
  HISTORY_DAY_COUNT,
  listHistoryDates,
  type SamplePosting,
  sortByDate,
} from './postings';
import { createRandomSource, type DrawInteger } from './random';

export interface SampleAccount {
  name: string;
  type: Exclude<AccountType, 'other'>;
  mask: string;
  /** In chronological order. */
  postings: SamplePosting[];
}

const RANDOM_SEED = 4821;
const FRIDAY = 5;
const CHECKING_NAME = 'Everyday Checking';
const SAVINGS_NAME = 'Rainy Day Savings';

/** Pay arrives every second Friday, next on the first Friday after `today`. */
function isPayday(date: CalendarDate, today: CalendarDate): boolean {
  const weeksAgo = Math.floor((toEpochDay(today) - toEpochDay(date)) / 7);
  return getWeekday(date) === FRIDAY && weeksAgo % 2 === 1;
}

function generatePay(
  dates: CalendarDate[],
  today: CalendarDate,
): SamplePosting[] {
  return dates
    .filter(date => isPayday(date, today))
    .map(date => ({
      date,
      description: 'Northwind Payroll',
      amount: PAY_AMOUNT,
    }));
}

function generateRepricedSubscription(
  dates: CalendarDate[],
  today: CalendarDate,
): SamplePosting[] {
  const { description, dayOfMonth, previousCost, currentCost } =
    REPRICED_SUBSCRIPTION;
  const increaseDate = addDays(today, -REPRICED_SUBSCRIPTION.daysSinceIncrease);
  return filterByDayOfMonth(dates, dayOfMonth).map(date => ({
    date,
    description,
    amount: date < increaseDate ? -previousCost : -currentCost,
    kind: 'cardPurchase',
  }));
}

function generateTransfers(
  dates: CalendarDate[],
  description: string,
  amount: number,
): SamplePosting[] {
  return filterByDayOfMonth(dates, SAVINGS_TRANSFER.dayOfMonth).map(date => ({
    date,
    description,
    amount,
    kind: 'transfer',
  }));
}

function setKind(
  postings: SamplePosting[],
  kind: SamplePosting['kind'],
): SamplePosting[] {
  return postings.map(posting => ({ ...posting, kind }));
}

/** A bill that has no payee is charged to the debit card. */
function setBillKind(bill: SamplePosting): SamplePosting {
  return {
    ...bill,
    kind: isPayeeName(bill.description) ? 'payment' : 'cardPurchase',
  };
}

function generateInterest(dates: CalendarDate[]): SamplePosting[] {
  const { dayOfMonth, firstAmount, monthlyIncrease } = SAVINGS_INTEREST;
  return filterByDayOfMonth(dates, dayOfMonth).map((date, monthIndex) => ({
    date,
    description: 'Interest earned',
    amount: firstAmount + monthIndex * monthlyIncrease,
  }));
}

/**
 * Iterates backward from the closing balance. Where the balance before a
 * deposit would be below the minimum, it adds a purchase after that deposit,
 * which raises every earlier balance.
 */
function addOneOffPurchases(
  postings: SamplePosting[],
  drawInteger: DrawInteger,
): SamplePosting[] {
  const newestFirst: SamplePosting[] = [];
  let balance = CLOSING_BALANCES.checking;
  for (const posting of postings.toReversed()) {
    balance -= posting.amount;
    if (balance < MINIMUM_CHECKING_BALANCE) {
      const cost =
        MINIMUM_CHECKING_BALANCE - balance + drawInteger([60_00, 180_00]);
      const merchantIndex = drawInteger([0, ONE_OFF_MERCHANTS.length - 1]);
      const description =
        ONE_OFF_MERCHANTS[merchantIndex] ?? ONE_OFF_MERCHANTS[0];
      newestFirst.push({
        date: posting.date,
        description,
        amount: -cost,
        kind: 'cardPurchase',
      });
      balance += cost;
    }
    newestFirst.push(posting);
  }
  return newestFirst.toReversed();
}

function addOpeningDeposit(
  postings: SamplePosting[],
  date: CalendarDate,
  closingBalance: number,
): SamplePosting[] {
  const netChange = postings.reduce((sum, { amount }) => sum + amount, 0);
  return [
    {
      date,
      description: 'Opening deposit',
      amount: closingBalance - netChange,
    },
    ...postings,
  ];
}

/** Returns 18 months of history that ends on `today`. It is deterministic. */
export function generateHouseholdAccounts(
  today: CalendarDate,
): SampleAccount[] {
  const drawInteger = createRandomSource(RANDOM_SEED);
  const openingDate = addDays(today, -HISTORY_DAY_COUNT);
  const dates = listHistoryDates(today);

  const checkingPostings = sortByDate([
    ...generatePay(dates, today),
    ...generateTransfers(dates, `To ${SAVINGS_NAME}`, -SAVINGS_TRANSFER.amount),
    ...generateBills(MONTHLY_BILLS, dates, drawInteger).map(setBillKind),
    ...setKind(generateCardPayments(dates, 'Summit Card'), 'payment'),
    ...generateRepricedSubscription(dates, today),
    ...setKind(
      generatePurchases(MERCHANTS, dates, drawInteger),
      'cardPurchase',
    ),
  ]);
  const savingsPostings = sortByDate([
    ...generateTransfers(
      dates,
      `From ${CHECKING_NAME}`,
      SAVINGS_TRANSFER.amount,
    ),
    ...generateInterest(dates),
  ]);

  return [
    {
      name: CHECKING_NAME,
      type: 'checking',
      mask: '4821',
      postings: addOpeningDeposit(
        addOneOffPurchases(checkingPostings, drawInteger),
        openingDate,
        CLOSING_BALANCES.checking,
      ),
    },
    {
      name: SAVINGS_NAME,
      type: 'savings',
      mask: '0937',
      postings: addOpeningDeposit(
        savingsPostings,
        openingDate,
        CLOSING_BALANCES.savings,
      ),
    },
  ];
}

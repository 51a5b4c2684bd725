import { addDays, type CalendarDate } from '../../domain/calendar';
import type { FakeTransaction } from '../../test/fakes/provider/history';
import {
  CARD_ACCOUNT_NAME,
  LINKED_BUDGETS,
  PENDING_CARD_PURCHASES,
} from './linkedBudgets';
import {
  generateBills,
  generateCardPayments,
  generatePurchases,
  listHistoryDates,
  sortByDate,
} from './postings';
import { createRandomSource } from './random';

const RANDOM_SEED = 7710;

function generatePendingPurchases(today: CalendarDate): FakeTransaction[] {
  return PENDING_CARD_PURCHASES.map(
    ({ description, cost, daysAgo }, index) => ({
      id: `pending-${index}`,
      date: addDays(today, -daysAgo),
      description,
      amount: -cost,
      isPending: true,
    }),
  );
}

/** Returns 18 months of a fake institution's account. It is deterministic. */
export function generateLinkedHistory(
  accountName: string,
  today: CalendarDate,
): FakeTransaction[] {
  const {
    bills = [],
    credits = [],
    merchants = [],
  } = LINKED_BUDGETS[accountName] ?? {};
  const isCard = accountName === CARD_ACCOUNT_NAME;
  const drawInteger = createRandomSource(RANDOM_SEED);
  const dates = listHistoryDates(today);

  const cardPayments = isCard
    ? generateCardPayments(dates, 'Payment received, thank you')
    : [];
  const creditPostings = [
    ...generateBills(credits, dates, drawInteger),
    ...cardPayments,
  ].map(posting => ({ ...posting, amount: -posting.amount }));
  const postedRows = sortByDate([
    ...creditPostings,
    ...generateBills(bills, dates, drawInteger),
    ...generatePurchases(merchants, dates, drawInteger),
  ]).map((posting, index) => ({ ...posting, id: `posted-${index}` }));
  return isCard
    ? [...postedRows, ...generatePendingPurchases(today)]
    : postedRows;
}

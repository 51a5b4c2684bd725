import remove from 'lodash/remove';
import {
  addDays,
  type CalendarDate,
  getLastDayOfMonth,
  getMonth,
} from '../../domain/calendar';
import { getBankDate } from '../../functions/src/clock';
import { getCollections } from '../../functions/src/collections';
import { closeMonths } from '../../functions/src/statements/closeMonths';
import { createBankClient } from '../bankClient';
import { getAdminFirestore, resetClock } from '../emulators/controls';
import { getClockReference } from '../functions/offsetClock';
import { SAMPLE_LOGINS } from '../logins';
import type { SampleAccount } from './household';
import { createHouseholdClient } from './householdClient';
import { isPayeeName } from './householdPayees';
import { loadLocations, SAMPLE_LOCATIONS } from './loadLocations';
import type { SamplePosting } from './postings';
import {
  generateSampleCustomers,
  type SampleCustomer,
} from './sampleCustomers';

interface AccountHistory {
  accountId: string;
  username: string;
  type: SampleAccount['type'];
  /** The rows that are not posted yet. */
  postings: SamplePosting[];
}

/** Bills this recent are paid through the app, so they have payment records. */
const APP_PAYMENT_DAY_COUNT = 30;

const bank = createBankClient();

/** Uses noon UTC, which falls on the same date in every US time zone. */
async function setClockToDate(date: CalendarDate): Promise<void> {
  await getClockReference(getAdminFirestore()).set({
    offsetMs: Date.parse(`${date}T12:00:00Z`) - Date.now(),
  });
}

async function createCustomer({
  login,
  profile,
  isEnrolled,
  accounts,
}: SampleCustomer): Promise<AccountHistory[]> {
  const { userId } = profile;
  const { username, password } = login;
  await bank.call('enrollCustomer', { ...profile, username, password });
  const histories: AccountHistory[] = [];
  for (const { postings, ...details } of accounts) {
    const { accountId } = await bank.call('openAccount', {
      userId,
      ...details,
    });
    histories.push({ accountId, username, type: details.type, postings });
  }
  if (!isEnrolled) {
    await bank.call('unenrollCustomer', { userId });
  }
  return histories;
}

function getHouseholdHistory(
  histories: AccountHistory[],
  type: SampleAccount['type'],
): AccountHistory {
  const { username } = SAMPLE_LOGINS.household;
  const history = histories.find(
    item => item.username === username && item.type === type,
  );
  if (!history) {
    throw new Error(`The sample household has no ${type} account`);
  }
  return history;
}

async function postThroughDate(
  histories: AccountHistory[],
  endDate: CalendarDate,
): Promise<void> {
  for (const history of histories) {
    const postings = remove(history.postings, ({ date }) => date <= endDate);
    if (postings.length > 0) {
      await bank.call('postTransactions', {
        accountId: history.accountId,
        postings,
      });
    }
  }
}

/** Returns each month's last day and each bill's date, oldest first. */
function listPostingDates(
  histories: AccountHistory[],
  bills: SamplePosting[],
): CalendarDate[] {
  const monthEnds = histories.flatMap(({ postings }) =>
    postings.map(({ date }) => getLastDayOfMonth(getMonth(date))),
  );
  return [...new Set([...monthEnds, ...bills.map(({ date }) => date)])].sort();
}

/** Bypasses the job, whose monthly pass may have run before the rows existed. */
async function closePastMonths(): Promise<void> {
  const firestore = getAdminFirestore();
  const { docs } = await getCollections(firestore).accounts.get();
  await Promise.all(
    docs.map(document => closeMonths(firestore, document.data(), Date.now())),
  );
}

export async function isBankEmpty(): Promise<boolean> {
  const { users } = getCollections(getAdminFirestore());
  return (await users.limit(1).get()).empty;
}

/** Creates the sample customers through the real callables. */
export async function seedBank(): Promise<void> {
  const today = getBankDate(Date.now());
  const histories: AccountHistory[] = [];
  for (const customer of generateSampleCustomers(today)) {
    histories.push(...(await createCustomer(customer)));
  }
  const checking = getHouseholdHistory(histories, 'checking');
  const savings = getHouseholdHistory(histories, 'savings');
  const household = await createHouseholdClient(
    checking.accountId,
    savings.accountId,
  );

  const payeesAddedOn = addDays(today, -APP_PAYMENT_DAY_COUNT);
  await setClockToDate(payeesAddedOn);
  await household.addPayees();
  const bills = remove(
    checking.postings,
    ({ date, description }) =>
      date > payeesAddedOn && date < today && isPayeeName(description),
  );

  // The server's posting time decides which statement period a row is in.
  const pastDates = listPostingDates(histories, bills).filter(
    date => date < today,
  );
  for (const pastDate of pastDates) {
    await setClockToDate(pastDate);
    await postThroughDate(histories, pastDate);
    for (const bill of bills.filter(({ date }) => date === pastDate)) {
      await household.payBill(bill);
    }
  }
  await resetClock();
  await postThroughDate(histories, today);
  await household.scheduleOrders(today);
  await Promise.all([
    household.addCardWithPendingPurchase(),
    household.addLowBalanceAlert(),
    closePastMonths(),
    loadLocations(SAMPLE_LOCATIONS),
  ]);
}

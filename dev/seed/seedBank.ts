import { getMonth } from '../../domain/calendar';
import { getBankDate } from '../../functions/src/clock';
import { getCollections } from '../../functions/src/collections';
import { createBankClient } from '../bankClient';
import { getAdminFirestore, resetClock } from '../emulators/controls';
import { getClockReference } from '../functions/offsetClock';
import type { SampleAccount } from './household';
import {
  generateSampleCustomers,
  type SampleCustomer,
} from './sampleCustomers';

interface AccountHistory {
  accountId: string;
  postings: SampleAccount['postings'];
}

const bank = createBankClient();

/** Uses noon UTC, which falls on the same date in every US time zone. */
async function setClockToMonthEnd(month: string): Promise<void> {
  const monthEnd = new Date(`${month}-01T12:00:00Z`);
  monthEnd.setUTCMonth(monthEnd.getUTCMonth() + 1, 0);
  await getClockReference(getAdminFirestore()).set({
    offsetMs: monthEnd.getTime() - Date.now(),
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
    histories.push({ accountId, postings });
  }
  if (!isEnrolled) {
    await bank.call('unenrollCustomer', { userId });
  }
  return histories;
}

async function postMonth(
  histories: AccountHistory[],
  month: string,
): Promise<void> {
  for (const history of histories) {
    const postings = history.postings.filter(
      ({ date }) => getMonth(date) === month,
    );
    if (postings.length > 0) {
      await bank.call('postTransactions', {
        accountId: history.accountId,
        postings,
      });
    }
  }
}

function listMonthsBefore(
  histories: AccountHistory[],
  endMonth: string,
): string[] {
  const months = histories.flatMap(({ postings }) =>
    postings.map(({ date }) => getMonth(date)),
  );
  return [...new Set(months)].filter(month => month < endMonth).sort();
}

export async function isBankEmpty(): Promise<boolean> {
  const { users } = getCollections(getAdminFirestore());
  return (await users.limit(1).get()).empty;
}

/** Creates the sample customers through the bank's own operations. */
export async function seedBank(): Promise<void> {
  const today = getBankDate(Date.now());
  const histories: AccountHistory[] = [];
  for (const customer of generateSampleCustomers(today)) {
    histories.push(...(await createCustomer(customer)));
  }

  // The server's posting time decides which statement period a row is in.
  for (const month of listMonthsBefore(histories, getMonth(today))) {
    await setClockToMonthEnd(month);
    await postMonth(histories, month);
  }
  await resetClock();
  await postMonth(histories, getMonth(today));
}

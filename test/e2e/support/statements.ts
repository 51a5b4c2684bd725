import { randomUUID } from 'node:crypto';
import { BANK_USER_ID, type BankInput } from '../../../dev/bankClient';
import { getAdminFirestore } from '../../../dev/emulators/controls';
import { createOffsetClock } from '../../../dev/functions/offsetClock';
import {
  addMonths,
  getDateInMonth,
  getLastDayOfMonth,
} from '../../../domain/calendar';
import { callables } from '../../../domain/callables';
import { postTransactions } from '../../../functions/src/bank/accounts';
import {
  closeMonths,
  getLatestClosableMonth,
} from '../../../functions/src/statements/closeMonths';
import { collections, listUserDocuments } from '../../support/collections';
import { createTestContext } from '../../support/context';
import { createAccount, createCustomer } from '../../support/customers';

type Postings = BankInput<'postTransactions'>['postings'];

function listDefaultPostings(month: string): Postings {
  return [
    {
      date: getDateInMonth(month, 3),
      description: 'Northwind Payroll',
      amount: 2100_00,
    },
    {
      date: getDateInMonth(month, 5),
      description: 'Maple Court Rent',
      amount: -1150_00,
    },
    {
      date: getDateInMonth(month, 18),
      description: 'Café Olé',
      amount: -12_50,
    },
  ];
}

/** Calls the handler in-process with its own clock, so the shared one stays put. */
async function postInMonth(
  accountId: string,
  month: string,
  postings: Postings,
) {
  const context = createTestContext();
  context.clock.setEpochMs(Date.parse(`${getLastDayOfMonth(month)}T12:00:00Z`));
  const request = callables.postTransactions.request.parse({
    operationId: randomUUID(),
    accountId,
    postings,
  });
  await postTransactions(context, request, { userId: BANK_USER_ID });
}

/**
 * Enrolls a customer whose "Everyday Checking" 4821 has statements for the last
 * two months. `months` holds them as `YYYY-MM`, newest first.
 */
export async function createCustomerWithStatements(
  listPostings = listDefaultPostings,
) {
  const firestore = getAdminFirestore();
  const customer = await createCustomer();
  const checkingId = await createAccount(customer.userId);
  const now = await createOffsetClock(firestore).getEpochMs();
  const latestMonth = getLatestClosableMonth(now);
  const months = [latestMonth, addMonths(latestMonth, -1)] as const;
  for (const month of months.toReversed()) {
    await postInMonth(checkingId, month, listPostings(month));
  }
  for (const account of await listUserDocuments(
    collections.accounts,
    customer.userId,
  )) {
    await closeMonths(firestore, account, now);
  }
  return { ...customer, checkingId, months };
}

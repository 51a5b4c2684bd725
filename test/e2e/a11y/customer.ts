import { bank } from '../../support/callers';
import { createAccount, createCustomer } from '../../support/customers';
import { getDateInDays } from '../support/money';

export const CHECKING_NAME = 'Premier Relationship Advantage Checking';
const SAVINGS_NAME = 'Grandchildren’s College and Travel Savings';
export const BILL_NAME = 'Worthington-Abernathy Property Management Company';

const BILL_WEEK_COUNT = 8;
const DAILY_LIMIT = 9_000_000_00;

/** Enrolls a customer with long names and seven-figure amounts. */
export async function createLongTextCustomer() {
  const customer = await createCustomer({
    fullName: 'Alexandria Montgomery-Featherstonehaugh',
    mailingAddress:
      '12800 Old Schenectady Turnpike Extension, Apartment 1204, Saratoga Springs, NY 12866',
    dailyLimits: { transfers: DAILY_LIMIT, deposits: DAILY_LIMIT },
  });
  const checkingId = await createAccount(customer.userId, {
    name: CHECKING_NAME,
  });
  const savingsId = await createAccount(customer.userId, {
    name: SAVINGS_NAME,
    type: 'savings',
    mask: '0937',
  });
  await bank.call('postTransactions', {
    accountId: checkingId,
    postings: [
      {
        description: 'Proceeds of the sale of 14 Lakeview Terrace',
        amount: 2_345_678_90,
      },
      ...Array.from({ length: BILL_WEEK_COUNT }, (_, index) => ({
        date: getDateInDays(-4 - 7 * index),
        description: BILL_NAME,
        amount: -112_500_00,
      })),
    ],
  });
  await bank.call('postTransactions', {
    accountId: savingsId,
    postings: [{ description: 'Opening deposit', amount: 7_654_321_09 }],
  });
  return { ...customer, checkingId, savingsId };
}

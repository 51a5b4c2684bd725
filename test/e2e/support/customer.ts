import type { BankInput } from '../../../dev/bankClient';
import { bank } from '../../support/callers';
import { createAccount, createCustomer } from '../../support/customers';

async function createFundedAccount(
  userId: string,
  details: Partial<BankInput<'openAccount'>>,
  amount: number,
) {
  const accountId = await createAccount(userId, details);
  await bank.call('postTransactions', {
    accountId,
    postings: [{ description: 'Opening deposit', amount }],
  });
  return accountId;
}

export async function createCustomerWithAccounts() {
  const customer = await createCustomer();
  const checkingId = await createFundedAccount(
    customer.userId,
    { name: 'Everyday Checking', type: 'checking', mask: '4821' },
    1842_09,
  );
  const savingsId = await createFundedAccount(
    customer.userId,
    { name: 'Rainy Day Savings', type: 'savings', mask: '0937' },
    9450_00,
  );
  return { ...customer, checkingId, savingsId };
}

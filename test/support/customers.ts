import { randomUUID } from 'node:crypto';
import type { BankInput } from '../../dev/bankClient';
import { bank } from './callers';

/** Unique values keep tests independent without wiping the shared database. */
export function generateCustomer() {
  const username = `user-${randomUUID()}`;
  return {
    userId: randomUUID(),
    username,
    password: randomUUID(),
    fullName: 'Jordan Avery',
    email: `${username}@example.com`,
    mailingAddress: '12 Alder Street, Albany, NY 12207',
  };
}

/** Enrolls a new customer, who has no accounts, and returns their details. */
export async function createCustomer(
  overrides: Partial<BankInput<'enrollCustomer'>> = {},
) {
  const customer = { ...generateCustomer(), ...overrides };
  await bank.call('enrollCustomer', customer);
  return customer;
}

/** Opens an empty checking account by default, and returns its id. */
export async function createAccount(
  userId: string,
  overrides: Partial<BankInput<'openAccount'>> = {},
) {
  const { accountId } = await bank.call('openAccount', {
    userId,
    name: 'Everyday Checking',
    type: 'checking',
    mask: '4821',
    ...overrides,
  });
  return accountId;
}

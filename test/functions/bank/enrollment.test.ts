import { randomUUID } from 'node:crypto';
import { bankConfig } from '../../../domain/bankConfig';
import { institutionSchema } from '../../../domain/institutions';
import { userSchema } from '../../../domain/users';
import { bank, signInAs } from '../../support/callers';
import {
  collections,
  listUserDocuments,
  readDocument,
} from '../../support/collections';
import { createCustomer } from '../../support/customers';

let customer;
let userId;

beforeEach(async () => {
  customer = await createCustomer();
  userId = customer.userId;
});

describe('enrollCustomer', () => {
  test('creates a user that the app can parse', async () => {
    const user = await readDocument(collections.users, userId);

    expect(userSchema.parse(user)).toMatchObject({
      username: customer.username,
      enrolled: true,
    });
  });

  test("creates the customer's own institution", async () => {
    const institutions = await listUserDocuments(
      collections.institutions,
      userId,
    );

    expect(institutionSchema.array().parse(institutions)).toMatchObject([
      { name: bankConfig.name, source: 'own', linkStatus: 'active' },
    ]);
  });

  test("refuses another customer's username in any case", async () => {
    await expect(
      createCustomer({ username: customer.username.toUpperCase() }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('restores an un-enrolled customer', async () => {
    await bank.call('unenrollCustomer', { userId });
    await bank.call('enrollCustomer', customer);

    expect((await signInAs(customer)).userId).toBe(userId);
  });

  test('keeps the institution of an existing customer', async () => {
    await bank.call('enrollCustomer', customer);

    expect(
      await listUserDocuments(collections.institutions, userId),
    ).toHaveLength(1);
  });

  test('releases the previous username of an existing customer', async () => {
    await bank.call('enrollCustomer', { ...customer, username: randomUUID() });

    const other = await createCustomer({ username: customer.username });

    expect((await signInAs(other)).userId).toBe(other.userId);
  });
});

describe('changePassword', () => {
  const password = randomUUID();

  test('makes the new password valid', async () => {
    await bank.call('changePassword', { userId, password });

    expect((await signInAs({ ...customer, password })).userId).toBe(userId);
  });

  test('makes the previous password invalid', async () => {
    await bank.call('changePassword', { userId, password });

    await expect(signInAs(customer)).rejects.toMatchObject({
      code: 'incorrectCredentials',
    });
  });

  test('does not restore enrollment', async () => {
    await bank.call('unenrollCustomer', { userId });
    await bank.call('changePassword', { userId, password });

    await expect(signInAs({ ...customer, password })).rejects.toMatchObject({
      code: 'notEnrolled',
    });
  });
});

test.each([
  ['unenrollCustomer', () => ({ userId })],
  ['changePassword', () => ({ userId, password: randomUUID() })],
  ['enrollCustomer', () => ({ ...customer, password: randomUUID() })],
])("%s ends all of the customer's sessions", async (name, createRequest) => {
  await signInAs(customer);
  await signInAs(customer);

  await bank.call(name, createRequest());

  expect(await listUserDocuments(collections.sessions, userId)).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { BANK_USER_ID } from '../../../dev/bankClient';
import { openAccount } from '../../../functions/src/bank/accounts';
import { bank, signInAs } from '../../support/callers';
import {
  collections,
  listUserDocuments,
  readDocument,
} from '../../support/collections';
import { createTestContext } from '../../support/context';
import { createAccount, createCustomer } from '../../support/customers';

const ACCOUNT_FIELDS = { name: 'Savings', type: 'savings', mask: '1190' };

let operationId;

beforeEach(() => {
  operationId = randomUUID();
});

describe('a repeated operationId', () => {
  test('replays the first result', async () => {
    const { userId } = await createCustomer();
    const expected = await createAccount(userId, { operationId });

    expect(await createAccount(userId, { operationId })).toBe(expected);
  });

  test('is applied once when sent in parallel', async () => {
    const { userId } = await createCustomer();
    const request = { operationId, userId, ...ACCOUNT_FIELDS };
    const sendRequest = () =>
      openAccount(createTestContext(), request, { userId: BANK_USER_ID });

    await Promise.all([sendRequest(), sendRequest()]);

    expect(await listUserDocuments(collections.accounts, userId)).toHaveLength(
      1,
    );
  });

  test('does not undo a later operation', async () => {
    const customer = await createCustomer({ operationId });
    await bank.call('unenrollCustomer', { userId: customer.userId });

    await bank.call('enrollCustomer', customer);

    await expect(signInAs(customer)).rejects.toMatchObject({
      code: 'notEnrolled',
    });
  });

  test('is refused with other values', async () => {
    const { userId } = await createCustomer();
    await createAccount(userId, { operationId, mask: '1111' });

    await expect(
      createAccount(userId, { operationId, mask: '2222' }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is refused with another password', async () => {
    const customer = await createCustomer({ operationId });

    await expect(
      createCustomer({ ...customer, password: randomUUID() }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is refused for another operation', async () => {
    const { userId } = await createCustomer();
    await bank.call('unlockCustomer', { operationId, userId });

    await expect(
      bank.call('unenrollCustomer', { operationId, userId }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is accepted after a refusal', async () => {
    const userId = randomUUID();
    const request = { operationId, userId };
    await expect(bank.call('unlockCustomer', request)).rejects.toThrow(userId);
    await createCustomer({ userId });

    expect(await bank.call('unlockCustomer', request)).toEqual({});
  });
});

test('the audit record names the actor, the request and the result', async () => {
  const { userId } = await createCustomer();
  const request = { userId, ...ACCOUNT_FIELDS };

  const result = await bank.call('openAccount', { operationId, ...request });

  expect(await readDocument(collections.auditRecords, operationId)).toEqual({
    id: operationId,
    operationName: 'openAccount',
    actorId: BANK_USER_ID,
    requestJson: JSON.stringify(request),
    resultJson: JSON.stringify(result),
    createdAt: expect.any(Number),
  });
});

test.each(['auditRecords', 'bankOperations'])(
  '%s holds no password',
  async name => {
    const { password } = await createCustomer({ operationId });

    const record = await readDocument(collections[name], operationId);

    expect(JSON.stringify(record)).not.toContain(password);
  },
);

test('the fingerprint does not depend on the password', async () => {
  const first = await createCustomer({ operationId });
  const second = await createCustomer({
    ...first,
    operationId: randomUUID(),
    password: randomUUID(),
  });

  const { bankOperations } = collections;
  const { fingerprint } = await readDocument(bankOperations, first.operationId);
  expect(await readDocument(bankOperations, second.operationId)).toMatchObject({
    fingerprint,
  });
});

test.each([
  ['unenrollCustomer', {}],
  ['unlockCustomer', {}],
  ['changePassword', { password: randomUUID() }],
  ['openAccount', ACCOUNT_FIELDS],
])('%s refuses an unknown userId', async (name, fields) => {
  await expect(
    bank.call(name, { userId: randomUUID(), ...fields }),
  ).rejects.toMatchObject({ code: 'notFound' });
});

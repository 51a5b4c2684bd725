import { randomUUID } from 'node:crypto';
import {
  callFunction,
  exchangeCustomToken,
} from '../../../dev/emulators/callableClient';
import { grantBankRole } from '../../../functions/src/bank/role';
import { signInAs } from '../../support/callers';
import { createTestContext } from '../../support/context';
import { createCustomer } from '../../support/customers';

const context = createTestContext();

test('a user who was granted the role can call a bank operation', async () => {
  const { userId } = await createCustomer();
  const operator = await context.auth.createUser({});

  await grantBankRole(context, operator.uid);

  const idToken = await exchangeCustomToken(
    await context.auth.createCustomToken(operator.uid),
  );
  const request = { operationId: randomUUID(), userId };
  expect(await callFunction('unlockCustomer', request, idToken)).toEqual({});
});

test('a customer cannot be granted the role', async () => {
  const { userId } = await signInAs(await createCustomer());

  await expect(grantBankRole(context, userId)).rejects.toThrow('is a customer');
});

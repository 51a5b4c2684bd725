import { bankConfig } from '../../../domain/bankConfig';
import { Refusal } from '../../../domain/refusals';
import { readCustomer } from '../bank/customers';
import { runOperation } from '../bank/operation';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { assertRecentPassword } from './confirmPassword';

export const setTwoStepSignIn: CallableHandler<'setTwoStepSignIn'> = (
  { firestore },
  { isEnabled },
  { userId, sessionId },
) =>
  firestore.runTransaction(async transaction => {
    const user = await readCustomer(firestore, transaction, userId);
    if (user.twoStepSignIn === 'required') {
      throw new Refusal(
        'forbidden',
        `${bankConfig.name} requires two-step sign-in for your account.`,
      );
    }
    await assertRecentPassword(firestore, transaction, sessionId);
    transaction.update(getCollections(firestore).users.doc(userId), {
      twoStepSignIn: isEnabled ? 'on' : 'off',
    });
    return {};
  });

export const requireTwoStepSignIn: CallableHandler<'requireTwoStepSignIn'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { userId, isRequired } = request;
  const reference = getCollections(firestore).users.doc(userId);
  return runOperation(
    context,
    { name: 'requireTwoStepSignIn', request, caller },
    async transaction => {
      const user = await readCustomer(firestore, transaction, userId);
      if (isRequired) {
        transaction.update(reference, { twoStepSignIn: 'required' });
      } else if (user.twoStepSignIn === 'required') {
        transaction.update(reference, { twoStepSignIn: 'on' });
      }
      return {};
    },
  );
};

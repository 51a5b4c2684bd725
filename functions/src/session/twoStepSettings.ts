import { randomUUID } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import { Refusal } from '../../../domain/refusals';
import type { User } from '../../../domain/users';
import { readCustomer } from '../bank/customers';
import { runOperation } from '../bank/operation';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { createNotice } from '../notices/createNotice';
import { assertRecentPassword } from './confirmPassword';

interface SettingChange {
  user: User;
  setting: User['twoStepSignIn'];
  /** The session that makes the change; null when the bank makes it. */
  sessionId: string | null;
  now: number;
}

/** Devices and other sessions were admitted by the password alone. */
async function revokeUnverifiedAccess(
  firestore: Firestore,
  transaction: Transaction,
  { user, sessionId }: SettingChange,
): Promise<void> {
  const { knownDevices, sessions } = getCollections(firestore);
  const [deviceSnapshot, sessionSnapshot] = await Promise.all([
    transaction.get(knownDevices.where('userId', '==', user.id)),
    transaction.get(sessions.where('userId', '==', user.id)),
  ]);
  const otherSessions = sessionSnapshot.docs.filter(
    ({ id }) => id !== sessionId,
  );
  [...deviceSnapshot.docs, ...otherSessions].forEach(document =>
    transaction.delete(document.ref),
  );
}

/** Reads, then writes. */
async function changeSetting(
  firestore: Firestore,
  transaction: Transaction,
  change: SettingChange,
): Promise<void> {
  const { user, setting, now } = change;
  const wasEnabled = user.twoStepSignIn !== 'off';
  const isEnabled = setting !== 'off';
  if (isEnabled && !wasEnabled) {
    await revokeUnverifiedAccess(firestore, transaction, change);
  }
  transaction.update(getCollections(firestore).users.doc(user.id), {
    twoStepSignIn: setting,
  });
  if (isEnabled !== wasEnabled) {
    createNotice(firestore, transaction, {
      id: `two-step-${randomUUID()}`,
      userId: user.id,
      title: `Two-step sign-in turned ${isEnabled ? 'on' : 'off'}`,
      body: `A new device ${isEnabled ? 'now needs' : 'no longer needs'} an emailed code. If you didn’t expect this, call ${bankConfig.supportPhone} right away.`,
      target: null,
      createdAt: now,
    });
  }
}

export const setTwoStepSignIn: CallableHandler<'setTwoStepSignIn'> = async (
  { firestore, clock },
  { isEnabled },
  { userId, sessionId },
) => {
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const user = await readCustomer(firestore, transaction, userId);
    if (user.twoStepSignIn === 'required') {
      throw new Refusal(
        'forbidden',
        `${bankConfig.name} requires two-step sign-in for your account.`,
      );
    }
    await assertRecentPassword(firestore, transaction, sessionId);
    await changeSetting(firestore, transaction, {
      user,
      setting: isEnabled ? 'on' : 'off',
      sessionId,
      now,
    });
    return {};
  });
};

export const requireTwoStepSignIn: CallableHandler<'requireTwoStepSignIn'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { userId, isRequired } = request;
  return runOperation(
    context,
    { name: 'requireTwoStepSignIn', request, caller },
    async (transaction, now) => {
      const user = await readCustomer(firestore, transaction, userId);
      if (isRequired || user.twoStepSignIn === 'required') {
        await changeSetting(firestore, transaction, {
          user,
          setting: isRequired ? 'required' : 'on',
          sessionId: null,
          now,
        });
      }
      return {};
    },
  );
};

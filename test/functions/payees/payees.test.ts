import { randomUUID } from 'node:crypto';
import { addDays } from '../../../domain/calendar';
import { MINUTE_MS } from '../../../domain/time';
import { getBankDate } from '../../../functions/src/clock';
import { MAX_PAYEE_COUNT } from '../../../functions/src/payees/savePayee';
import { signInAs } from '../../support/callers';
import { collections, listUserDocuments } from '../../support/collections';
import { createAccount, createCustomer } from '../../support/customers';
import { waitForMail } from '../../support/mail';
import { runInParallel } from '../../support/runInParallel';
import { setPasswordAge } from '../../support/sessions';

const COMPANY = {
  kind: 'company',
  name: 'Valley Water',
  billerAccount: '7730-4418',
  address: 'PO Box 90, Albany, NY 12201',
};
const PERSON = {
  kind: 'person',
  name: 'Sam Rivera',
  email: 'sam@example.com',
  mobile: null,
};

let customer, session, payeeId;
beforeEach(async () => {
  customer = await createCustomer();
  session = await signInAs(customer);
  payeeId = randomUUID();
});

const savePayee = details => session.call('savePayee', { payeeId, details });
const deletePayee = () => session.call('deletePayee', { payeeId });
const listDocuments = name =>
  listUserDocuments(collections[name], customer.userId);
const expirePassword = () => setPasswordAge(session.sessionId, 5 * MINUTE_MS);
const expectRefusal = (request, code) =>
  expect(request).rejects.toMatchObject({ code });

describe('savePayee', () => {
  test('stores normalized details', async () => {
    await savePayee({
      ...PERSON,
      name: ' Sam  Rivera',
      mobile: '(518) 555-0134',
    });

    expect(await listDocuments('payees')).toEqual([
      {
        ...PERSON,
        id: payeeId,
        userId: customer.userId,
        mobile: '+15185550134',
      },
    ]);
  });

  test('mails the customer about a new payee', async () => {
    await savePayee(PERSON);

    expect(await waitForMail(customer.email, 'Payee')).toMatchObject([
      {
        subject: 'Payee added: Sam Rivera',
        text: expect.stringContaining('go to sam@example.com.'),
      },
    ]);
  });

  test('creates a notice for a change, with the account masked', async () => {
    await savePayee(COMPANY);
    await savePayee({ ...COMPANY, billerAccount: '9999-0001' });

    expect(await listDocuments('notices')).toContainEqual(
      expect.objectContaining({
        title: 'Payee changed: Valley Water',
        body: expect.stringContaining('the account ending in 0001 at'),
        target: { type: 'payee', id: payeeId },
      }),
    );
  });

  test('creates one notice for parallel identical requests', async () => {
    await runInParallel([() => savePayee(PERSON), () => savePayee(PERSON)]);

    const notices = await listDocuments('notices');
    expect(notices.filter(({ target }) => target?.id === payeeId)).toHaveLength(
      1,
    );
  });

  test('refuses a change of kind', async () => {
    await savePayee(PERSON);

    await expectRefusal(savePayee(COMPANY), 'conflict');
  });

  test('refuses a payee beyond the limit', async () => {
    const batch = collections.payees.firestore.batch();
    for (let index = 0; index < MAX_PAYEE_COUNT; index++) {
      batch.create(collections.payees.doc(), { userId: customer.userId });
    }
    await batch.commit();

    await expect(savePayee(PERSON)).rejects.toThrow('up to 200 payees');
  });
});

describe('five minutes after the password was entered', () => {
  test('a new payee needs the password', async () => {
    await expirePassword();

    await expectRefusal(savePayee(PERSON), 'passwordRequired');
    expect(await listDocuments('payees')).toEqual([]);
  });

  test.each([
    [{ email: 'other@example.com' }, PERSON],
    [{ mobile: '5185550134' }, PERSON],
    [{ name: 'Other Water' }, COMPANY],
    [{ billerAccount: '1' }, COMPANY],
    [{ address: 'PO Box 1' }, COMPANY],
  ])('the change %j needs the password', async (changes, details) => {
    await savePayee(details);
    await expirePassword();

    await expectRefusal(
      savePayee({ ...details, ...changes }),
      'passwordRequired',
    );
  });

  test('renaming a person needs no password', async () => {
    await savePayee(PERSON);
    await expirePassword();

    expect(await savePayee({ ...PERSON, name: 'Sam' })).toMatchObject({
      name: 'Sam',
    });
  });

  test('a repeated request needs no password', async () => {
    const payee = await savePayee(COMPANY);
    await expirePassword();

    expect(await savePayee(COMPANY)).toEqual(payee);
  });

  test('confirming the password allows the save', async () => {
    await expirePassword();
    await session.call('confirmPassword', { password: customer.password });

    expect(await savePayee(PERSON)).toMatchObject(PERSON);
  });

  test('a password entered in another session does not count', async () => {
    await expirePassword();
    await signInAs(customer);

    await expectRefusal(savePayee(PERSON), 'passwordRequired');
  });
});

describe('deletePayee', () => {
  test('is safe to repeat', async () => {
    await savePayee(PERSON);
    await deletePayee();
    await deletePayee();

    expect(await listDocuments('payees')).toEqual([]);
  });

  test('cancels scheduled payments', async () => {
    await savePayee(COMPANY);
    await session.call('submitOrder', {
      requestKey: randomUUID(),
      order: {
        type: 'payment',
        fromAccountId: await createAccount(customer.userId),
        payeeId,
        amount: 40_00,
        sendOn: addDays(getBankDate(Date.now()), 5),
        repeat: null,
        memo: '',
      },
    });
    await deletePayee();

    expect(await listDocuments('payments')).toMatchObject([
      { status: 'cancelled' },
    ]);
  });
});

test.each([
  ['savePayee', { details: { ...PERSON, name: 'Other' } }],
  ['deletePayee', {}],
])("%s refuses another customer's payee", async (name, request) => {
  await savePayee(PERSON);
  const otherSession = await signInAs(await createCustomer());

  await expectRefusal(
    otherSession.call(name, { payeeId, ...request }),
    'notFound',
  );
  expect(await listDocuments('payees')).toMatchObject([PERSON]);
});

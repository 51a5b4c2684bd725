import { randomBytes } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { signIn } from '../../../functions/src/session/signIn';
import { bank, signInAs } from '../../support/callers';
import {
  collections,
  listUserDocuments,
  readDocument,
} from '../../support/collections';
import { createTestContext } from '../../support/context';
import { createCustomer } from '../../support/customers';
import { waitForMail } from '../../support/mail';
import { setPasswordAge } from '../../support/sessions';

jest.mock('firebase-functions/logger');

const generateDeviceSecret = () => randomBytes(16).toString('hex');
const deviceSecret = generateDeviceSecret();

let context, customer, sendMail;
beforeEach(async () => {
  sendMail = jest.fn();
  context = createTestContext({ mailer: { sendMail } });
  customer = await createCustomer();
});

function signInWith(fields = {}) {
  const { username, password } = customer;
  return signIn(context, { username, password, deviceSecret, ...fields }, null);
}

/** Resolves to the refusal's code, or to "signedIn". */
const getOutcome = fields =>
  signInWith(fields).then(
    () => 'signedIn',
    error => error.code,
  );
const setRequired = isRequired =>
  bank.call('requireTwoStepSignIn', { userId: customer.userId, isRequired });
const listDocuments = name =>
  listUserDocuments(collections[name], customer.userId);

/** Returns the latest code. */
async function requestCode(requestCount = 1) {
  for (let index = 0; index < requestCount; index++) {
    await getOutcome();
  }
  return sendMail.mock.lastCall[0].text.match(/\d{6}/)[0];
}

async function enterIncorrectCodes(correctCode, attemptCount) {
  const code = correctCode === '000000' ? '000001' : '000000';
  for (let index = 0; index < attemptCount; index++) {
    expect(await getOutcome({ code })).toBe('incorrectCode');
  }
}

describe('with two-step sign-in off', () => {
  test('a new device is reported by mail', async () => {
    await signInWith();

    expect(await waitForMail(customer.email)).toMatchObject([
      { subject: 'Sign-in on a new device' },
    ]);
  });

  test('a known device needs a code once it is turned on', async () => {
    await signInWith();
    await setRequired(true);

    expect(await getOutcome()).toBe('codeRequired');
  });

  test('a session ends when the bank turns it on', async () => {
    await signInWith();
    await setRequired(true);

    expect(await listDocuments('sessions')).toEqual([]);
  });

  test('turning it on creates a notice', async () => {
    await setRequired(true);

    expect(await listDocuments('notices')).toMatchObject([
      { title: 'Two-step sign-in turned on' },
    ]);
  });

  test('a known device creates no further notice', async () => {
    await signInWith();
    await signInWith();

    expect(await listDocuments('notices')).toHaveLength(1);
  });
});

describe('with two-step sign-in on', () => {
  beforeEach(() => setRequired(true));

  test('the refusal names the masked address', async () => {
    await expect(signInWith()).rejects.toMatchObject({
      code: 'codeRequired',
      message: 'We emailed a 6-digit code to u•••@example.com.',
    });
  });

  test('an incorrect password sends no code', async () => {
    await getOutcome({ password: 'incorrect' });

    expect(sendMail).not.toHaveBeenCalled();
  });

  test('a verified device needs no second code', async () => {
    await signInWith({ code: await requestCode() });

    expect(await getOutcome()).toBe('signedIn');
  });

  test('a code works once', async () => {
    const code = await requestCode();
    await signInWith({ code });

    expect(
      await getOutcome({ code, deviceSecret: generateDeviceSecret() }),
    ).toBe('incorrectCode');
  });

  test.each([
    [10 * MINUTE_MS - 1, 'signedIn'],
    [10 * MINUTE_MS, 'incorrectCode'],
  ])('a code that is %d ms old gives %s', async (ageMs, expected) => {
    const code = await requestCode();
    context.clock.advanceBy(ageMs);

    expect(await getOutcome({ code })).toBe(expected);
  });

  test.each([
    [4, 'signedIn'],
    [5, 'incorrectCode'],
  ])(
    'the code after %d incorrect ones gives %s',
    async (attemptCount, expected) => {
      const code = await requestCode();
      await enterIncorrectCodes(code, attemptCount);

      expect(await getOutcome({ code })).toBe(expected);
    },
  );

  test('neither the code nor the device secret is stored', async () => {
    const code = await requestCode();
    const codeRecords = await listDocuments('signInCodes');
    await signInWith({ code });
    const storedJson = JSON.stringify([
      codeRecords,
      await listDocuments('knownDevices'),
      await listDocuments('notices'),
    ]);

    expect(storedJson).not.toMatch(new RegExp(`\\b${code}\\b|${deviceSecret}`));
  });

  test('a changed password invalidates known devices', async () => {
    await signInWith({ code: await requestCode() });
    const password = `new-${customer.password}`;
    await bank.call('changePassword', { userId: customer.userId, password });

    expect(await getOutcome({ password })).toBe('codeRequired');
  });

  test('a failed resend keeps the previous code valid', async () => {
    const code = await requestCode();
    sendMail.mockRejectedValueOnce(new Error('Connection refused'));

    expect(await getOutcome()).toBe('featureUnavailable');
    expect(await getOutcome({ code })).toBe('signedIn');
  });

  describe('after five codes', () => {
    beforeEach(() => requestCode(5));

    test('asks for the latest code while it is valid', async () => {
      await expect(signInWith()).rejects.toMatchObject({
        code: 'codeRequired',
        message: expect.stringContaining('can’t send another code'),
      });
      expect(sendMail).toHaveBeenCalledTimes(5);
    });

    test('refuses once the latest code has expired', async () => {
      context.clock.advanceBy(10 * MINUTE_MS);

      expect(await getOutcome()).toBe('tooManyCodes');
    });

    test('sends another code after an hour', async () => {
      context.clock.advanceBy(HOUR_MS);
      await requestCode();

      expect(sendMail).toHaveBeenCalledTimes(6);
    });
  });
});

describe('setTwoStepSignIn', () => {
  let session;
  beforeEach(async () => {
    session = await signInAs(customer);
  });

  const setEnabled = isEnabled =>
    session.call('setTwoStepSignIn', { isEnabled });

  test('makes an unknown device need a code', async () => {
    await setEnabled(true);

    expect(await getOutcome()).toBe('codeRequired');
  });

  test('needs a recent password', async () => {
    await setPasswordAge(session.sessionId, 5 * MINUTE_MS);

    await expect(setEnabled(true)).rejects.toMatchObject({
      code: 'passwordRequired',
    });
  });

  test("cannot lift the bank's requirement", async () => {
    await setEnabled(true);
    await setRequired(true);

    await expect(setEnabled(false)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('turns it off once the bank lifts its requirement', async () => {
    await setEnabled(true);
    await setRequired(true);
    await setRequired(false);
    await setEnabled(false);

    expect(
      await readDocument(collections.users, customer.userId),
    ).toMatchObject({ twoStepSignIn: 'off' });
  });
});

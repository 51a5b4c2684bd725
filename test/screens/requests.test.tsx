import { screen } from '@testing-library/react-native';
import { Refusal } from '../../domain/refusals';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { NoResponseError } from '../../src/services/backend';
import { createDeviceStorage } from '../../src/services/storage/deviceStorage';
import { buildAccount, USER_ID } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import {
  advanceTimers,
  enterPasscode,
  fillField,
  pressButton,
  restartApp,
  setVisibility,
  signInAndSetUp,
  submitCredentials,
} from './steps';

const SESSION_ENDED = new Refusal('sessionEnded', 'Sign in again.');
const NO_RESPONSE = new NoResponseError('call');
const NOT_SENT_TITLE = 'Your $25.00 transfer to Savings wasn’t sent';
const DAILY_LIMIT = { limit: 1000_00, remaining: 1000_00 };
let services, handlers, documents;

beforeEach(() => {
  services = createFakeServices();
  ({ handlers, documents } = services.backend);
  documents.accounts.push(
    buildAccount({ id: 'savings', name: 'Savings', type: 'savings' }),
  );
  handlers.getSendTerms = async () => ({ limits: { transfers: DAILY_LIMIT } });
  handlers.getDepositTerms = async () => ({
    dailyLimit: DAILY_LIMIT,
    receivedOn: '2027-01-08',
    remainingMs: MINUTE_MS,
  });
  handlers.submitOrder = jest.fn().mockRejectedValue(NO_RESPONSE);
  handlers.resolveRequestKey = jest.fn().mockRejectedValue(NO_RESPONSE);
});

async function confirmTransfer() {
  await signInAndSetUp(services);
  await pressButton('Transfer');
  await fillField('Amount', '25');
  await pressButton('Review and confirm');
  await advanceTimers(SECOND_MS);
  await pressButton('Confirm transfer');
  await advanceTimers(SECOND_MS);
}

async function resolveAsNotSent() {
  handlers.resolveRequestKey.mockResolvedValue({ receipt: null });
  await advanceTimers(5 * SECOND_MS);
}

test('an outcome that arrives behind the lock is shown after a restart', async () => {
  await confirmTransfer();
  await setVisibility(services, 'background');
  services.time.epochMs += 6 * MINUTE_MS;
  await setVisibility(services, 'active');
  await resolveAsNotSent();
  await restartApp(services);
  await enterPasscode();

  expect(await screen.findByText(NOT_SENT_TITLE)).toBeOnTheScreen();
});

describe('a sessionEnded refusal', () => {
  test.each(['submitOrder', 'resolveRequestKey'])(
    'from %s returns to Sign-in',
    async name => {
      handlers[name].mockRejectedValue(SESSION_ENDED);
      await confirmTransfer();

      expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
    },
  );

  test('leaves the outcome to the next session', async () => {
    handlers.submitOrder.mockRejectedValue(SESSION_ENDED);
    await confirmTransfer();
    await resolveAsNotSent();
    await submitCredentials();

    expect(await screen.findByText(NOT_SENT_TITLE)).toBeOnTheScreen();
  });
});

test.each(['Transfer', 'Deposit'])(
  '%s opens although the payees fail to load',
  async name => {
    documents.payees = [{ id: 'malformed' }];
    await signInAndSetUp(services);
    await pressButton(name);

    expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
  },
);

describe('after a restart, the photo of an unresolved deposit', () => {
  let storageKey;

  beforeEach(async () => {
    await signInAndSetUp(services);
    storageKey = await services.mediaStore.put(Uint8Array.of(1), 'check');
    const outbox = createDeviceStorage(services).getOutbox(USER_ID);
    await outbox.write('orphanCandidates', [storageKey]);
    await outbox.write('unresolvedRequests', [
      { requestKey: 'key', description: '$120.00 check deposit' },
    ]);
    await restartApp(services);
    await enterPasscode();
    await advanceTimers(SECOND_MS);
  });

  test('is kept while the outcome is unknown', async () => {
    expect(await services.mediaStore.get(storageKey)).not.toBeNull();
  });

  test('is deleted once the deposit is known not to exist', async () => {
    await resolveAsNotSent();
    await advanceTimers(SECOND_MS);

    expect(await services.mediaStore.get(storageKey)).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { NoResponseError } from '../../src/services/backend';
import { buildAccount, buildInstitution } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import {
  enterPasscode,
  pressButton,
  restartApp,
  signInAndSetUp,
} from './steps';

let services;

beforeEach(() => {
  services = createFakeServices();
});

test.each([
  [{ availableBalance: null, currentBalance: 410_00 }, /\$410\.00, current/],
  [{ availableBalance: 0, currentBalance: 20_00 }, /\$0\.00, available/],
  [
    { availableBalance: null, currentBalance: null },
    /Unavailable, not in the total/,
  ],
  [
    { availableBalance: null, currentBalance: null },
    /^Net total.*Leaves out Everyday Checking/,
  ],
  [{ type: 'other', mask: null }, /\$500\.00, current, Updated/],
  [{ mask: '7A' }, /ending in 7A, Updated/],
])('an account with %j is read as %s', async (overrides, expected) => {
  services.backend.documents.accounts = [buildAccount(overrides)];
  await signInAndSetUp(services);

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test('each currency has its own total', async () => {
  services.backend.documents.accounts = [
    buildAccount({ id: 'yen', currency: 'JPY', availableBalance: 50_000 }),
    buildAccount({ availableBalance: 100_00 }),
  ];
  await signInAndSetUp(services);

  expect(
    await screen.findByLabelText('Net total $100.00 and ¥50,000'),
  ).toBeOnTheScreen();
});

test.each([
  ['loginRequired', /Sign in again/],
  ['revoked', /Access was turned off/],
  ['outage', /isn’t responding. We’ll keep trying/],
  ['rateLimited', /limiting updates. We’ll keep trying/],
])('the banner for %s names its cause', async (syncFailure, expected) => {
  services.backend.documents.institutions.push(
    buildInstitution({
      id: 'linked',
      source: 'external',
      linkStatus: 'needsReauth',
      syncFailure,
    }),
  );
  await signInAndSetUp(services);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a failed read keeps the cached balances', async () => {
  await signInAndSetUp(services);
  await screen.findByLabelText('Net total $500.00');
  services.backend.fetchDocuments.mockRejectedValue(
    new NoResponseError('accounts'),
  );
  await restartApp(services);
  await enterPasscode();

  expect(await screen.findByLabelText('Net total $500.00')).toBeOnTheScreen();
});

test('a failed first read can be retried', async () => {
  const fetchDocuments =
    services.backend.fetchDocuments.getMockImplementation();
  services.backend.fetchDocuments.mockRejectedValue(
    new NoResponseError('accounts'),
  );
  await signInAndSetUp(services);
  await screen.findByText('We couldn’t load your accounts');
  services.backend.fetchDocuments.mockImplementation(fetchDocuments);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Net total $500.00')).toBeOnTheScreen();
});

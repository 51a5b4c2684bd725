import { renderHook, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { addMonths } from '../../domain/calendar';
import { useAccountSelection } from '../../src/hooks/linking/useAccountSelection';
import { NoResponseError } from '../../src/services/backend';
import { buildDigests, buildRow, USER_ID } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { createSessionWrapper } from './sessionWrapper';
import {
  advanceTimers,
  fillField,
  pressButton,
  selectTab,
  signInAndSetUp,
} from './steps';

let services;

beforeEach(() => {
  services = createFakeServices();
});

/** Rejects the reads of `collection` that match, until the result is called. */
function failReads(collection, isMatch = () => true) {
  const { fetchDocuments } = services.backend;
  const readDocuments = fetchDocuments.getMockImplementation();
  fetchDocuments.mockImplementation(query =>
    query.collection === collection && isMatch(query)
      ? Promise.reject(new NoResponseError(collection))
      : readDocuments(query),
  );
  return () => fetchDocuments.mockImplementation(readDocuments);
}

async function openFromMoreTab(rowName) {
  await signInAndSetUp(services);
  await selectTab('More');
  await pressButton(rowName);
}

describe('when the accounts fail to load', () => {
  beforeEach(() => {
    failReads('accounts');
  });

  test.each([
    [/^Alerts/, 'We couldn’t load your alerts'],
    [/^Statements/, 'We couldn’t load your statements'],
  ])(
    '%s shows an error in place of an empty list',
    async (rowName, expected) => {
      await openFromMoreTab(rowName);

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );

  test('no account is offered for linking without its possible matches', async () => {
    services.backend.handlers.listLinkableAccounts = async () => ({
      accounts: [
        { providerAccountId: 'renamed', possibleMatchIds: ['checking'] },
      ],
    });
    const { result } = renderHook(() => useAccountSelection('summit'), {
      wrapper: await createSessionWrapper(services),
    });
    await advanceTimers(0);

    expect(result.current.linkableAccounts).toMatchObject({
      data: undefined,
      error: expect.any(NoResponseError),
    });
  });
});

test('a failed read of scheduled payments is shown', async () => {
  failReads('payments', query => query.filters);
  await signInAndSetUp(services);
  await pressButton('Pay');
  await pressButton('Scheduled and past');

  expect(
    await screen.findByText('We couldn’t load what’s coming up'),
  ).toBeOnTheScreen();
});

test('the deposit form says when it cannot check for a duplicate', async () => {
  failReads('deposits');
  await signInAndSetUp(services);
  await pressButton('Deposit');

  expect(
    await screen.findByText(/^We couldn’t load your recent deposits/),
  ).toBeOnTheScreen();
});

test('a failed read of the two-step setting can be retried', async () => {
  services.backend.documents.users = [
    {
      id: USER_ID,
      userId: USER_ID,
      username: 'jordan',
      fullName: 'Jordan Lee',
      email: 'jordan@example.com',
      mailingAddress: '1 Main St',
      enrolled: true,
      twoStepSignIn: 'on',
    },
  ];
  const restoreReads = failReads('users');
  await openFromMoreTab(/^Settings/);
  restoreReads();
  await pressButton(/We couldn’t load this setting/);

  expect(
    await screen.findByRole('switch', { name: 'Two-step sign-in' }),
  ).toBeChecked();
});

describe('when the annotations fail to load', () => {
  beforeEach(async () => {
    services.backend.documents.digests = buildDigests([buildRow()]);
    failReads('annotations');
    await signInAndSetUp(services);
  });

  test('the export sheet shows an error', async () => {
    await pressButton(/^Everyday Checking/);
    await pressButton('Export');

    const sheet = within(screen.getByLabelText('Export transactions'));
    expect(
      await sheet.findByText('We couldn’t load your transactions'),
    ).toBeOnTheScreen();
  });

  test('the spending report says that its tags are missing', async () => {
    await selectTab('Outlook');
    await selectTab('Spending');

    expect(
      await screen.findByText('We couldn’t load your tags.'),
    ).toBeOnTheScreen();
  });
});

test('a search says when older transactions fail to load', async () => {
  services.backend.documents.digests = buildDigests(
    range(31).map(index =>
      buildRow({
        id: `row-${index}`,
        date: `${addMonths('2026-12', -index)}-01`,
      }),
    ),
  );
  failReads('digests', query => !query.limit);
  await signInAndSetUp(services);
  await pressButton(/^Everyday Checking/);
  await fillField('Search transactions', 'books');

  expect(
    await screen.findByText('We couldn’t load older transactions.'),
  ).toBeOnTheScreen();
});

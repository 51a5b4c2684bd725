import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { addMonths } from '../../domain/calendar';
import {
  buildAccount,
  buildAnnotation,
  buildDigests,
  buildRow,
} from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { pressButton, signInAndSetUp } from './steps';

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openAccount(rows) {
  services.backend.documents.digests = buildDigests(rows);
  await signInAndSetUp(services);
  await pressButton(/^Everyday Checking/);
}

test('rows of one day share a heading', async () => {
  await openAccount([
    buildRow({ id: 'first', date: '2027-01-05' }),
    buildRow({ id: 'second', date: '2027-01-05' }),
    buildRow({ id: 'third', date: '2027-01-04' }),
  ]);

  expect(await screen.findAllByRole('heading', { name: /Jan/ })).toHaveLength(
    2,
  );
});

test('a pending row has a badge', async () => {
  await openAccount([buildRow({ status: 'pending' })]);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a row names its tags, note and photos', async () => {
  services.backend.documents.annotations = [
    buildAnnotation({ tags: ['lunch'], note: 'With Sam', photoIds: ['photo'] }),
  ];
  await openAccount([buildRow()]);

  expect(await screen.findByTestId('transaction-row')).toHaveAccessibleName(
    /tagged lunch.*has a note.*1 photo/,
  );
});

test('a date preset filters the rows', async () => {
  await openAccount([
    buildRow(),
    buildRow({ id: 'books', date: '2026-12-31', description: 'BOOKS' }),
  ]);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Dates' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Last month' }));

  expect(screen.getByTestId('transaction-row')).toHaveAccessibleName(/^BOOKS/);
});

test('older rows load when the only recent row is a tombstone', async () => {
  await openAccount([
    buildRow({ id: 'hold', status: 'removed' }),
    ...range(30).map(index =>
      buildRow({
        id: `interest-${index}`,
        accountId: 'savings',
        date: `${addMonths('2026-12', -index)}-01`,
      }),
    ),
    buildRow({ date: '2020-01-05', description: 'OLD BOOKS' }),
  ]);

  expect(await screen.findByText('OLD BOOKS')).toBeOnTheScreen();
});

test('a month is not listed while only some accounts have loaded it', async () => {
  const { documents, fetchDocuments } = services.backend;
  const accountIds = range(30).map(index => `savings-${index}`);
  documents.accounts.push(
    ...accountIds.map(id => buildAccount({ id, name: id })),
  );
  documents.digests = buildDigests([
    buildRow(),
    ...accountIds.map(id =>
      buildRow({ id, accountId: id, date: '2026-12-01' }),
    ),
  ]);
  const readDocuments = fetchDocuments.getMockImplementation();
  fetchDocuments.mockImplementation(query =>
    query.collection === 'digests' && !query.limit
      ? new Promise(() => {})
      : readDocuments(query),
  );
  await signInAndSetUp(services);

  await pressButton('Search transactions');

  expect(await screen.findAllByTestId('transaction-row')).toHaveLength(1);
});

test('opening an account opens no second listener', async () => {
  services.backend.documents.digests = buildDigests([buildRow()]);
  await signInAndSetUp(services);
  await screen.findByText('Everyday Checking');
  services.backend.watchDocuments.mockClear();

  await pressButton(/^Everyday Checking/);
  await screen.findByText('CAFÉ LUNA');

  expect(services.backend.watchDocuments).not.toHaveBeenCalled();
});

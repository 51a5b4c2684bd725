import { buildAccount, buildRow } from '../../test/fakes/documents';
import { addMonths } from '../calendar';
import { groupSeries } from './seriesGroups';

const ACCOUNTS = new Map([
  ['checking', buildAccount()],
  ['savings', buildAccount({ id: 'savings', type: 'savings' })],
  ['card', buildAccount({ id: 'card', type: 'credit' })],
]);
const EMPTY_GROUPS = { bills: [], income: [], transfers: [], dismissed: [] };

function buildSeries(accountId, description, amount, monthCount = 3) {
  const rows = Array.from({ length: monthCount }, (_, index) =>
    buildRow({
      accountId,
      description,
      amount,
      date: `${addMonths('2027-01', -index)}-05`,
    }),
  );
  return { accountId, usualAmount: amount, rows };
}

const OUTGOING = buildSeries('checking', 'To Savings', -200_00);
const INCOMING = buildSeries('savings', 'From Checking', 200_00);

function getGroups(active, dismissed = []) {
  return groupSeries({ active, dismissed }, ACCOUNTS);
}

test('separates bills from income', () => {
  const rent = buildSeries('checking', 'Rent', -900_00);
  const pay = buildSeries('checking', 'Payroll', 2000_00);
  expect(getGroups([rent, pay])).toEqual({
    ...EMPTY_GROUPS,
    bills: [rent],
    income: [pay],
  });
});

test('lists a transfer once, by its outgoing series', () => {
  expect(getGroups([OUTGOING, INCOMING])).toEqual({
    ...EMPTY_GROUPS,
    transfers: [OUTGOING],
  });
});

test('lists a transfer once when one account has a shorter history', () => {
  const outgoing = buildSeries('checking', 'To Savings', -200_00, 24);
  expect(getGroups([outgoing, INCOMING])).toEqual({
    ...EMPTY_GROUPS,
    transfers: [outgoing],
  });
});

test('lists the incoming series as a transfer if the outgoing one is dismissed', () => {
  expect(getGroups([INCOMING], [OUTGOING])).toEqual({
    ...EMPTY_GROUPS,
    transfers: [INCOMING],
    dismissed: [OUTGOING],
  });
});

test('lists a card payment from an unlinked account as a transfer', () => {
  const payment = buildSeries('card', 'PAYMENT THANK YOU', 300_00);
  expect(getGroups([payment])).toEqual({
    ...EMPTY_GROUPS,
    transfers: [payment],
  });
});

import { buildAccount } from '../../test/fakes/documents';
import { checkOrder } from './orderRules';

const ORDER = {
  type: 'transfer',
  amount: 500_00,
  sendOn: '2027-01-08',
  repeat: null,
};
const CONTEXT = {
  today: '2027-01-08',
  fromAccount: buildAccount({ availableBalance: 500_00 }),
  toAccount: buildAccount({ id: 'savings' }),
  dailyLimit: { limit: 10_000_00, remaining: 600_00 },
};

test('accepts the whole available balance', () => {
  expect(checkOrder(ORDER, CONTEXT)).toBeNull();
});

test('accepts a future payment above today’s balance', () => {
  expect(
    checkOrder(
      { ...ORDER, type: 'payment', amount: 600_00, sendOn: '2027-01-09' },
      CONTEXT,
    ),
  ).toBeNull();
});

test.each([
  [{ amount: 500_01 }, 'Everyday Checking has only $500.00 available.'],
  [
    { amount: 500_01, sendOn: '2027-01-09' },
    'Everyday Checking has only $500.00 available.',
  ],
  [{ sendOn: '2027-01-07' }, 'That date has passed. Choose Jan 8 or later.'],
  [{ sendOn: '2029-01-01' }, 'Choose a date within the next year.'],
  [
    { repeat: { endOn: '2027-01-07' } },
    'The end date can’t be before the first date.',
  ],
  [
    { type: 'payment', amount: 600_01, sendOn: '2027-01-12' },
    'Only $600.00 of your $10,000.00 daily limit is left on Jan 12.',
  ],
])('refuses an order with %j', (overrides, message) => {
  expect(checkOrder({ ...ORDER, ...overrides }, CONTEXT)).toMatchObject({
    message,
  });
});

test.each([
  ['toAccount', { id: 'checking' }, 'invalidAccount'],
  ['toAccount', { id: 'linked', source: 'external' }, 'invalidAccount'],
  ['fromAccount', { source: 'external' }, 'invalidAccount'],
  ['fromAccount', { type: 'credit' }, 'invalidAccount'],
  [
    'toAccount',
    { id: 'loan', type: 'loan', currentBalance: -499_99 },
    'exceedsAmountOwed',
  ],
])('refuses a %s with %j', (name, overrides, code) => {
  expect(
    checkOrder(ORDER, { ...CONTEXT, [name]: buildAccount(overrides) }),
  ).toMatchObject({ code });
});

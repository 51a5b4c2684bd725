import { MAX_DESCRIPTION_LENGTH } from '../../../../domain/transactions';
import { mergePages } from './update';

jest.mock('firebase-functions/logger');

const REQUEST = {
  cursor: null,
  startDate: '2027-01-01',
  endDate: '2027-03-31',
};
const ROW = {
  providerTransactionId: 'a',
  date: '2027-03-10',
  description: 'CAFE',
  amount: -40_00,
  isPending: false,
};
const LONG_TEXT = 'a'.repeat(MAX_DESCRIPTION_LENGTH - 1);

function createPage(transactions, fields) {
  return {
    type: 'cursor',
    transactions,
    removedIds: [],
    historyStartDate: null,
    ...fields,
  };
}

test.each([
  ['white space', '  CAFE \n\t LUNA ', 'CAFE LUNA'],
  ['control characters', 'CAFE\u0000\u202eLUNA', 'CAFE LUNA'],
  ['no text', null, 'No description'],
  ['too many characters', `${LONG_TEXT}bc`, `${LONG_TEXT}b`],
  ['an emoji at the limit', `${LONG_TEXT}😀`, LONG_TEXT],
])('normalizes a description with %s', (_name, description, expected) => {
  const { rows } = mergePages(REQUEST, [createPage([{ ...ROW, description }])]);
  expect(rows).toMatchObject([{ description: expected }]);
});

test.each([
  null,
  { ...ROW, providerTransactionId: '' },
  { ...ROW, providerTransactionId: 'b', amount: 17.99 },
  { ...ROW, providerTransactionId: 'b', date: '2027-02-30' },
])('skips malformed row %#', malformedRow => {
  expect(
    mergePages(REQUEST, [createPage([malformedRow, ROW])]).rows,
  ).toHaveLength(1);
});

test.each([null, undefined, 7, '', {}])('skips the removed id %j', id => {
  const page = createPage([ROW], { removedIds: [id, 'b'] });
  expect(mergePages(REQUEST, [page])).toEqual(
    mergePages(REQUEST, [createPage([ROW], { removedIds: ['b'] })]),
  );
});

test('keeps the last version of a repeated row', () => {
  const pages = [createPage([ROW]), createPage([{ ...ROW, amount: -1 }])];
  expect(mergePages(REQUEST, pages).rows).toMatchObject([{ amount: -1 }]);
});

test('drops a row that a later page removes', () => {
  const pages = [createPage([ROW]), createPage([], { removedIds: ['a'] })];
  expect(mergePages(REQUEST, pages).rows).toEqual([]);
});

test.each([
  ['2020-01-01', REQUEST.startDate],
  ['2027-02-01', '2027-02-01'],
  [null, ROW.date],
])(
  'with historyStartDate %s, a window is complete from %s',
  (historyStartDate, startDate) => {
    const page = createPage([ROW], { type: 'window', historyStartDate });
    expect(mergePages(REQUEST, [page]).completeRange).toEqual({
      startDate,
      endDate: REQUEST.endDate,
    });
  },
);

test('an update from a cursor has no complete range', () => {
  expect(
    mergePages({ ...REQUEST, cursor: '1' }, [createPage([ROW])]).completeRange,
  ).toBeNull();
});

test('an update from a null cursor requests every date', () => {
  expect(mergePages(REQUEST, [createPage([])]).requestedRange).toEqual({
    startDate: '0001-01-01',
    endDate: '9999-12-31',
  });
});

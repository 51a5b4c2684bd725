import { buildAccount, buildRow } from '../../test/fakes/documents';
import { formatCsvRows } from './csv';

function formatRow(rowOverrides, note = '') {
  return formatCsvRows(
    [buildRow(rowOverrides)],
    new Map([['checking', buildAccount()]]),
    new Map([['cafe', { tags: ['food', 'work'], note }]]),
  );
}

test('writes text as it is and the amount as a number', () => {
  expect(formatRow({ description: "O'Brien & Söhne <b>" })).toBe(
    "2027-01-05,Everyday Checking 4821,O'Brien & Söhne <b>,-48.00,USD,posted,food; work,\r\n",
  );
});

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', ' =1+1'])(
  'the note %j is not a formula',
  note => {
    expect(formatRow({}, note)).toContain(`,'${note}\r\n`);
  },
);

test('a description is not a formula', () => {
  expect(formatRow({ description: '=1+1' })).toContain(",'=1+1,");
});

test.each([
  ['a,b', '"a,b"'],
  ['a\nb', '"a\nb"'],
  ['say "hi"', '"say ""hi"""'],
])('quotes the note %j', (note, expected) => {
  expect(formatRow({}, note)).toContain(`,${expected}\r\n`);
});

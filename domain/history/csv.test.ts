import { buildAccount, buildRow } from '../../test/fakes/documents';
import { formatCsvRows } from './csv';

function formatRow(rowOverrides, note = '') {
  return formatCsvRows(
    [buildRow(rowOverrides)],
    new Map([['checking', buildAccount()]]),
    new Map([['cafe', { tags: ['food', 'work'], note }]]),
  );
}

test('writes the columns in order', () => {
  expect(formatRow({ description: 'Refund', amount: 48_00 })).toBe(
    '2027-01-05,Everyday Checking 4821,Refund,48.00,USD,posted,food; work,\r\n',
  );
});

test('writes text as it is', () => {
  const description = "O'Brien & Söhne <b>";
  expect(formatRow({ description })).toContain(`,${description},`);
});

test('writes a negative amount as a number', () => {
  expect(formatRow({ amount: -48_00 })).toContain(',-48.00,');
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

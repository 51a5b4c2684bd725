import { formatMoney, negateAmount, toMinorUnits } from './money';

test.each([
  [0, 'USD', '$0.00'],
  [5, 'USD', '$0.05'],
  [-123456789, 'USD', '−$1,234,567.89'],
  [50000, 'JPY', '¥50,000'],
  [1234, 'KWD', 'KWD\u00a01.234'],
])('formats %i %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('toMinorUnits rejects a fraction', () => {
  expect(() => toMinorUnits(1.5)).toThrow('received 1.5');
});

test('negating zero gives positive zero', () => {
  expect(negateAmount(0)).toBe(0);
});

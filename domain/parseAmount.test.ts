import fc from 'fast-check';
import { formatMoney } from './money';
import { parseAmount } from './parseAmount';

test.each([
  ['17.99', 1799],
  ['4.35', 435],
  ['156.89', 15689],
  ['25', 2500],
  ['25.5', 2550],
  ['.5', 50],
  ['$1,234.50', 123450],
  [' 12.00 ', 1200],
  ['$ 7', 700],
])('parses %j as %i cents', (text, amount) => {
  expect(parseAmount(text)).toEqual({ ok: true, amount });
});

test.each([
  ['', 'Enter an amount'],
  ['.', 'Enter an amount'],
  ['0.00', 'above $0.00'],
  ['0.004', '2 decimal places'],
  ['-5', 'negative'],
  ['1e3', 'only digits'],
  ['1 2', 'only digits'],
  ['1.234,50', 'only digits'],
  ['12,34', 'commas only for thousands'],
  ['0,123', 'commas only for thousands'],
  ['9'.repeat(20), 'too large'],
])('rejects %j with "%s"', (text, reason) => {
  expect(parseAmount(text)).toEqual({
    ok: false,
    message: expect.stringContaining(reason),
  });
});

test('parses a currency without decimals', () => {
  expect(parseAmount('5,000', 'JPY')).toEqual({ ok: true, amount: 5000 });
});

test('parses whatever formatMoney produces', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999_999 }), amount => {
      expect(parseAmount(formatMoney(amount, 'USD'))).toEqual({
        ok: true,
        amount,
      });
    }),
    { seed: 1 },
  );
});

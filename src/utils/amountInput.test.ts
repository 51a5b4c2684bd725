import { formatAmountInput } from './amountInput';

test.each([
  [5, 'USD', '0.05'],
  [25_00, 'USD', '25.00'],
  [1_000_000_00, 'USD', '1,000,000.00'],
  [50_000, 'JPY', '50,000'],
  [1_234_500, 'KWD', '1,234.500'],
])('%i minor units of %s are formatted as %s', (amount, currency, expected) => {
  expect(formatAmountInput(amount, currency)).toBe(expected);
});

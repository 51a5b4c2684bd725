import { formatBillerMask } from './movementText';

test('a biller mask omits separators', () => {
  expect(formatBillerMask('7702-118-36')).toBe('••\u00a01836');
});

import { getMerchantKey, getMerchantName, isSameMerchant } from './merchant';

test.each([
  ['City Power & Light', 'CITY POWER AND LIGHT AUTOPAY 88123'],
  ['City Power & Light', 'CITY PWR LIGHT'],
  ['Harbor Insurance', 'ACH DEBIT HARBOR INS PREM'],
  ['Stream Box', 'STREAMBOX.COM 866-555-0100 CA'],
  ['AT&T', 'ATT*BILL PAYMENT'],
  ['José’s Lawn Care', 'Payment to JOSES LAWN CARE LLC'],
])('matches %s with %s', (name, description) => {
  expect(isSameMerchant(name, description)).toBe(true);
  expect(isSameMerchant(description, name)).toBe(true);
});

test.each([
  ['City Power & Light', 'CITY WATER AUTOPAY'],
  ['Apple', 'APPLEBEES 4411'],
  ['Credit card', 'DISCOVER CREDIT CARD PAYMENT'],
  ['Valley Water', 'ONLINE PAYMENT'],
  ['Valley Water', ''],
])('does not match %s with "%s"', (name, description) => {
  expect(isSameMerchant(name, description)).toBe(false);
});

test.each([
  ['SPOTIFY P1A2B3C4', 'Spotify P99ZZ1'],
  ['RENT JAN 2026', 'RENT FEB 2026'],
  ['CHECKCARD 0114 GYM REF #ABCDEF', 'GYM 02/14'],
])('gives %s and %s one key', (first, second) => {
  expect(getMerchantKey(first)).toBe(getMerchantKey(second));
});

test.each([
  ['NETFLIX.COM 866-579-7172 CA 01/14', 'NETFLIX.COM CA'],
  ['1Password #4411', '1Password'],
  ['76', '76'],
])('names %s as %s', (description, expected) => {
  expect(getMerchantName(description)).toBe(expected);
});

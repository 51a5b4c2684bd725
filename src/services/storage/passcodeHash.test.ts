import { hashPasscode, matchesPasscodeHash } from './passcodeHash';

test.each([
  ['2580', true],
  ['2581', false],
])('the hash of 2580 matches %s: %s', (passcode, expected) => {
  expect(matchesPasscodeHash(passcode, hashPasscode('2580'))).toBe(expected);
});

test('each hash has its own salt', () => {
  expect(hashPasscode('2580').digestHex).not.toBe(
    hashPasscode('2580').digestHex,
  );
});

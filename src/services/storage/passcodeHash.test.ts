import { pbkdf2Sync } from 'node:crypto';
import { hashPasscode, matchesPasscodeHash } from './passcodeHash';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2580', true],
  ['2581', false],
])('the hash of 2580 matches %s: %s', async (passcode, expected) => {
  const hash = await hashPasscode('2580');

  expect(await matchesPasscodeHash(passcode, hash)).toBe(expected);
});

test('the digest is 2,800 iterations of PBKDF2-SHA-256', async () => {
  const { saltHex, digestHex } = await hashPasscode('2580');
  const salt = Buffer.from(saltHex, 'hex');

  expect(digestHex).toBe(
    pbkdf2Sync('2580', salt, 2800, 32, 'sha256').toString('hex'),
  );
});

test('each hash has its own salt', async () => {
  const first = await hashPasscode('2580');
  const second = await hashPasscode('2580');

  expect(first.digestHex).not.toBe(second.digestHex);
});

test('a slow hash yields to the event loop', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs++);
  const events = [];
  setTimeout(() => events.push('timer'));
  hashPasscode('2580').then(() => events.push('hash'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['timer', 'hash']);
});

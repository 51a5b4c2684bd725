import { validatePasscode } from './passcode';

test.each(['0000', '1111', '1234', '4321', '0123', '7890', '0987'])(
  'rejects %s as weak',
  passcode => {
    expect(validatePasscode(passcode)).toContain('too easy to guess');
  },
);

test.each(['258', '25801', '25a0'])('rejects %s as malformed', passcode => {
  expect(validatePasscode(passcode)).toContain('exactly 4 digits');
});

test.each(['2580', '1235', '1121'])('accepts %s', passcode => {
  expect(validatePasscode(passcode)).toBeNull();
});

export const PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_ATTEMPTS = 5;
export const MAX_BIOMETRIC_ATTEMPTS = 3;

// 0 follows 9 on a keypad, so 7890 and 0987 count as runs.
const ASCENDING_DIGITS = '01234567890';
const DESCENDING_DIGITS = '09876543210';

/** Returns the message for a weak `passcode`, or null if it is acceptable. */
export function validatePasscode(passcode: string): string | null {
  if (!/^\d+$/.test(passcode) || passcode.length !== PASSCODE_LENGTH) {
    return `A passcode has exactly ${PASSCODE_LENGTH} digits.`;
  }
  if (new Set(passcode).size === 1) {
    return 'That’s too easy to guess. Don’t repeat one digit.';
  }
  if (
    ASCENDING_DIGITS.includes(passcode) ||
    DESCENDING_DIGITS.includes(passcode)
  ) {
    return 'That’s too easy to guess. Don’t use digits in a row.';
  }
  return null;
}

import { randomInt } from 'node:crypto';

// Omits vowels and characters that look or sound like another (0, 1, B, D, N…).
const ALPHABET = '23456789CFHJKLMQRWXY';
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** Returns a reference such as "7KQ4-M9XH". It is random, not a unique key. */
export function generateConfirmation(): string {
  return `${generateGroup()}-${generateGroup()}`;
}

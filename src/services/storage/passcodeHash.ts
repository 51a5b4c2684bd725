import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** Costs about 200 ms on an interpreter without a JIT, such as Hermes. */
const ITERATION_COUNT = 2800;
const SALT_BYTES = 16;

export const passcodeHashSchema = z.object({
  saltHex: z.hex(),
  iterationCount: z.int().positive(),
  digestHex: z.hex(),
});
type PasscodeHash = z.infer<typeof passcodeHashSchema>;

function deriveDigestHex(
  passcode: string,
  saltHex: string,
  iterationCount: number,
): string {
  return bytesToHex(
    pbkdf2(sha256, passcode, hexToBytes(saltHex), { c: iterationCount }),
  );
}

export function hashPasscode(passcode: string): PasscodeHash {
  const saltHex = bytesToHex(randomBytes(SALT_BYTES));
  return {
    saltHex,
    iterationCount: ITERATION_COUNT,
    digestHex: deriveDigestHex(passcode, saltHex, ITERATION_COUNT),
  };
}

export function matchesPasscodeHash(
  passcode: string,
  hash: PasscodeHash,
): boolean {
  return (
    deriveDigestHex(passcode, hash.saltHex, hash.iterationCount) ===
    hash.digestHex
  );
}

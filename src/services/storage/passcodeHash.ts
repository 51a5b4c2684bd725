import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

const ITERATION_COUNT = 2800;
/** Hermes has no JIT, so the hash yields to keep the screen responsive. */
const YIELD_INTERVAL_MS = 80;
const SALT_BYTES = 16;

export const passcodeHashSchema = z.object({
  saltHex: z.hex(),
  iterationCount: z.int().positive(),
  digestHex: z.hex(),
});
type PasscodeHash = z.infer<typeof passcodeHashSchema>;

async function deriveDigestHex(
  passcode: string,
  saltHex: string,
  iterationCount: number,
): Promise<string> {
  return bytesToHex(
    await pbkdf2Async(sha256, passcode, hexToBytes(saltHex), {
      c: iterationCount,
      asyncTick: YIELD_INTERVAL_MS,
    }),
  );
}

export async function hashPasscode(passcode: string): Promise<PasscodeHash> {
  const saltHex = bytesToHex(randomBytes(SALT_BYTES));
  return {
    saltHex,
    iterationCount: ITERATION_COUNT,
    digestHex: await deriveDigestHex(passcode, saltHex, ITERATION_COUNT),
  };
}

export async function matchesPasscodeHash(
  passcode: string,
  { saltHex, iterationCount, digestHex }: PasscodeHash,
): Promise<boolean> {
  return (
    (await deriveDigestHex(passcode, saltHex, iterationCount)) === digestHex
  );
}

import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

// Uses 32 MiB per hash. Each hash stores its own parameters, so raising these
// does not invalidate existing passwords.
export const PASSWORD_HASH_COST = 2 ** 15;
const SCRYPT_PARAMETERS = {
  cost: PASSWORD_HASH_COST,
  blockSize: 8,
  parallelization: 3,
};
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const SALT_BYTES = 16;
const KEY_BYTES = 32;

export interface PasswordHash {
  parameters: typeof SCRYPT_PARAMETERS;
  /** Hexadecimal, as is `key`. */
  salt: string;
  key: string;
}

/** Matches no password, and costs as much to verify as a real hash. */
export const UNMATCHABLE_HASH: PasswordHash = {
  parameters: SCRYPT_PARAMETERS,
  salt: '00'.repeat(SALT_BYTES),
  key: '00'.repeat(KEY_BYTES),
};

function deriveKey(
  password: string,
  salt: string,
  parameters: PasswordHash['parameters'],
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(
      // Keyboards differ in how they encode an accented letter.
      password.normalize('NFKC'),
      Buffer.from(salt, 'hex'),
      KEY_BYTES,
      { ...parameters, maxmem: MAX_MEMORY_BYTES },
      (error, key) => (error ? reject(error) : resolve(key)),
    );
  });
}

export async function hashPassword(
  password: string,
  cost: number,
): Promise<PasswordHash> {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const parameters = { ...SCRYPT_PARAMETERS, cost };
  const key = await deriveKey(password, salt, parameters);
  return { parameters, salt, key: key.toString('hex') };
}

export async function verifyPassword(
  password: string,
  hash: PasswordHash,
): Promise<boolean> {
  const key = await deriveKey(password, hash.salt, hash.parameters);
  return timingSafeEqual(key, Buffer.from(hash.key, 'hex'));
}

import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

export function generateId(): string {
  return bytesToHex(randomBytes(16));
}

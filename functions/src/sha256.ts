import { createHash } from 'node:crypto';

/** Returns a hex digest. It is fast to compute, so never pass a password. */
export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

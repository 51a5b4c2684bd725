import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
}

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

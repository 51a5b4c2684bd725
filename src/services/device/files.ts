import {
  CachesDirectoryPath,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';

/** Holds the files that are being shared or viewed. */
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
}

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

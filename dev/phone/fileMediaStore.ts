import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
} from '@dr.pogodin/react-native-fs';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import { idSchema } from '../../domain/ids';
import { deleteIfExists, writeBytes } from '../../src/services/device/files';
import type { MediaStore } from '../../src/services/mediaStore';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;
const KEY_RANDOM_BYTES = 16;

// A key is not a path, because iOS moves the app's directory on each update.
function getFilePath(storageKey: string): string {
  return `${MEDIA_DIRECTORY}/${storageKey}`;
}

/** Keys come from documents that a client wrote, so they may contain `../`. */
function isValidKey(storageKey: string): boolean {
  return idSchema.safeParse(storageKey).success;
}

/** Stores unencrypted files on this phone only. */
export const fileMediaStore: MediaStore = {
  async put(bytes, kind) {
    const storageKey = `${kind}-${bytesToHex(randomBytes(KEY_RANDOM_BYTES))}`;
    await mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    try {
      await writeBytes(getFilePath(storageKey), bytes);
    } catch (error) {
      await deleteIfExists(getFilePath(storageKey));
      throw error;
    }
    return storageKey;
  },

  async get(storageKey) {
    const path = getFilePath(storageKey);
    if (!isValidKey(storageKey) || !(await exists(path))) {
      return null;
    }
    return new Uint8Array(
      Buffer.from(await readFile(path, 'base64'), 'base64'),
    );
  },

  async delete(storageKey) {
    if (isValidKey(storageKey)) {
      await deleteIfExists(getFilePath(storageKey));
    }
  },
};

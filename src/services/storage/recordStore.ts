import pLimit from 'p-limit';
import type { z } from 'zod';
import { logFailure } from '../../utils/errors';
import type { KeyValueStore } from '../deviceServices';
import type { RecordCipher } from './recordCipher';
import { StorageWriteError } from './storageWriteError';

/** Android cannot read a row larger than its SQLite cursor window. */
const MAX_CHUNK_LENGTH = 96_000;

/** Encrypted JSON records. Operations run in the order of their calls. */
export interface RecordStore {
  /** Resolves to null if the record is missing, corrupt or fails `schema`. */
  read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
  write(name: string, value: unknown): Promise<void>;
  /** Reads, transforms and writes with no other operation in between. */
  update<Value>(
    name: string,
    schema: z.ZodType<Value>,
    transform: (value: Value | null) => Value,
  ): Promise<Value>;
  clear(): Promise<void>;
}

function listChunkKeys(recordKey: string, chunkCount: number): string[] {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${recordKey}#${index}`,
  );
}

function countChunks(ciphertext: string): number {
  return Math.ceil(ciphertext.length / MAX_CHUNK_LENGTH);
}

/** A record's own key holds its chunk count; `key#0` onward hold the chunks. */
export function createRecordStore(
  keyValueStore: KeyValueStore,
  cipher: RecordCipher,
  keyPrefix: string,
): RecordStore {
  const runSerially = pLimit(1);
  // Mirrors storage, so that an update costs one write and no read.
  const ciphertexts = new Map<string, string>();

  /** Resolves to an empty string if the record is missing. */
  async function getCiphertext(recordKey: string): Promise<string> {
    const ciphertext =
      ciphertexts.get(recordKey) ?? (await readCiphertext(recordKey));
    ciphertexts.set(recordKey, ciphertext);
    return ciphertext;
  }

  async function readCiphertext(recordKey: string): Promise<string> {
    const countText =
      (await keyValueStore.getMany([recordKey]))[recordKey] ?? '';
    if (!/^\d{1,4}$/.test(countText)) {
      return '';
    }
    const chunkKeys = listChunkKeys(recordKey, Number(countText));
    const chunks = await keyValueStore.getMany(chunkKeys);
    return chunkKeys.map(key => chunks[key]).join('');
  }

  async function readRecord<Value>(
    recordKey: string,
    schema: z.ZodType<Value>,
  ) {
    const ciphertext = await getCiphertext(recordKey);
    if (ciphertext === '') {
      return null;
    }
    try {
      return schema.parse(
        JSON.parse(await cipher.decrypt(recordKey, ciphertext)),
      );
    } catch (error) {
      logFailure('decodeRecord', error);
      return null;
    }
  }

  async function writeRecord(recordKey: string, value: unknown) {
    const previousChunkCount = countChunks(await getCiphertext(recordKey));
    const ciphertext = await cipher.encrypt(recordKey, JSON.stringify(value));
    const chunkCount = countChunks(ciphertext);
    const entries = { [recordKey]: String(chunkCount) };
    listChunkKeys(recordKey, chunkCount).forEach((key, index) => {
      const start = index * MAX_CHUNK_LENGTH;
      entries[key] = ciphertext.slice(start, start + MAX_CHUNK_LENGTH);
    });
    await keyValueStore.setMany(entries).catch(error => {
      throw new StorageWriteError(error);
    });
    ciphertexts.set(recordKey, ciphertext);
    if (previousChunkCount > chunkCount) {
      await keyValueStore.removeMany(
        listChunkKeys(recordKey, previousChunkCount).slice(chunkCount),
      );
    }
  }

  async function removeAllRecords() {
    ciphertexts.clear();
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.removeMany(
      keys.filter(key => key.startsWith(keyPrefix)),
    );
  }

  return {
    read: (name, schema) =>
      runSerially(() => readRecord(keyPrefix + name, schema)),
    write: (name, value) =>
      runSerially(() => writeRecord(keyPrefix + name, value)),
    update: (name, schema, transform) =>
      runSerially(async () => {
        const value = transform(await readRecord(keyPrefix + name, schema));
        await writeRecord(keyPrefix + name, value);
        return value;
      }),
    clear: () => runSerially(removeAllRecords),
  };
}

import pLimit from 'p-limit';
import type { z } from 'zod';
import { logFailure } from '../../utils/errors';
import type { KeyValueStore } from '../deviceServices';
import type { RecordCipher } from './recordCipher';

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

/** A record's own key holds its chunk count; `key#0` onward hold the chunks. */
export function createRecordStore(
  keyValueStore: KeyValueStore,
  cipher: RecordCipher,
  keyPrefix: string,
): RecordStore {
  const runSerially = pLimit(1);
  // Saves a storage round trip on each later read and write of a record.
  const knownChunkKeys = new Map<string, string[]>();

  async function getChunkKeys(recordKey: string): Promise<string[]> {
    const chunkKeys =
      knownChunkKeys.get(recordKey) ?? (await readChunkKeys(recordKey));
    knownChunkKeys.set(recordKey, chunkKeys);
    return chunkKeys;
  }

  async function readChunkKeys(recordKey: string): Promise<string[]> {
    const countText =
      (await keyValueStore.getMany([recordKey]))[recordKey] ?? '';
    return /^\d{1,4}$/.test(countText)
      ? listChunkKeys(recordKey, Number(countText))
      : [];
  }

  async function readRecord<Value>(
    recordKey: string,
    schema: z.ZodType<Value>,
  ) {
    const chunkKeys = await getChunkKeys(recordKey);
    if (chunkKeys.length === 0) {
      return null;
    }
    const chunks = await keyValueStore.getMany(chunkKeys);
    const ciphertext = chunkKeys.map(key => chunks[key]).join('');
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
    const previousKeys = await getChunkKeys(recordKey);
    const ciphertext = await cipher.encrypt(recordKey, JSON.stringify(value));
    const chunkCount = Math.ceil(ciphertext.length / MAX_CHUNK_LENGTH);
    const entries = { [recordKey]: String(chunkCount) };
    const chunkKeys = listChunkKeys(recordKey, chunkCount);
    chunkKeys.forEach((key, index) => {
      const start = index * MAX_CHUNK_LENGTH;
      entries[key] = ciphertext.slice(start, start + MAX_CHUNK_LENGTH);
    });
    await keyValueStore.setMany(entries);
    knownChunkKeys.set(recordKey, chunkKeys);
    if (previousKeys.length > chunkCount) {
      await keyValueStore.removeMany(previousKeys.slice(chunkCount));
    }
  }

  async function removeAllRecords() {
    knownChunkKeys.clear();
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

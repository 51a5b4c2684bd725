import { z } from 'zod';
import type { MediaStore } from '../mediaStore';
import type { RecordStore } from './recordStore';

const RECORD_NAME = 'statementCopies';

const copiesSchema = z.array(
  z.object({ statementId: z.string(), storageKey: z.string() }),
);

/** Downloaded statements. Their list is in the outbox, so a failed deletion can be repeated. */
export function createStatementCopies(
  mediaStore: MediaStore,
  outbox: RecordStore,
) {
  const listCopies = async () =>
    (await outbox.read(RECORD_NAME, copiesSchema)) ?? [];

  async function deleteCopy(storageKey: string): Promise<void> {
    await mediaStore.delete(storageKey);
    await outbox.update(
      RECORD_NAME,
      copiesSchema,
      copies => copies?.filter(copy => copy.storageKey !== storageKey) ?? [],
    );
  }

  return {
    async readCopy(statementId: string): Promise<Uint8Array | null> {
      const copy = (await listCopies()).find(
        candidate => candidate.statementId === statementId,
      );
      return copy ? mediaStore.get(copy.storageKey) : null;
    },

    async saveCopy(statementId: string, pdf: Uint8Array): Promise<void> {
      const storageKey = await mediaStore.put(pdf, 'statement');
      try {
        await outbox.update(RECORD_NAME, copiesSchema, copies => [
          { statementId, storageKey },
          ...(copies ?? []),
        ]);
      } catch (error) {
        await mediaStore.delete(storageKey);
        throw error;
      }
    },

    /** Deletes concurrently, so that one failure skips no other copy. */
    async deleteCopies(): Promise<void> {
      const copies = await listCopies();
      await Promise.all(copies.map(copy => deleteCopy(copy.storageKey)));
    },
  };
}

import type { Photo } from '../../domain/photos';

/** Photos are JPEG; statements are PDF. */
export type MediaKind = Photo['kind'] | 'statement';

/**
 * The bank supplies this. test/contracts/mediaStore.ts checks an adapter. The
 * app treats a call that outlasts `MEDIA_STORE_TIMEOUT_MS` as failed.
 */
export interface MediaStore {
  /** Resolves to a new storage key. A rejected call stores nothing. */
  put(bytes: Uint8Array, kind: MediaKind): Promise<string>;
  /** Resolves to null if nothing is stored under `storageKey`. */
  get(storageKey: string): Promise<Uint8Array | null>;
  /** Also succeeds if nothing is stored under `storageKey`. */
  delete(storageKey: string): Promise<void>;
}

/** For code behind a screen that has already handled the missing store. */
export function requireMediaStore(mediaStore: MediaStore | null): MediaStore {
  if (!mediaStore) {
    throw new Error('services.mediaStore is null');
  }
  return mediaStore;
}

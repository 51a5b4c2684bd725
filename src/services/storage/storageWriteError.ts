/** The phone refused a write, usually because its disk is full. */
export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super(`KeyValueStore.setMany failed: ${String(cause)}`);
    this.name = 'StorageWriteError';
  }
}

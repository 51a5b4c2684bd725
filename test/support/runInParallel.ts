// The emulator's error for a query that loses a lock. The SDK does not retry it.
const LOST_LOCK_MESSAGE = 'Transaction is invalid or closed';

/** Starts all `calls` at once, then repeats any that the emulator aborted. */
export async function runInParallel(calls) {
  const results = await Promise.allSettled(calls.map(call => call()));
  for (const [index, result] of results.entries()) {
    if (result.status === 'fulfilled') {
      continue;
    }
    if (!result.reason.message.includes(LOST_LOCK_MESSAGE)) {
      throw result.reason;
    }
    await calls[index]();
  }
}

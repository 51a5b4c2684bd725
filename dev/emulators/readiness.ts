import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '../../domain/time';
import { getFunctionUrl } from './environment';
import type { FirebaseCli } from './firebaseCli';
import { FUNCTIONS_BUILD_DIRECTORY, LOG_FILE } from './paths';

const STARTUP_TIMEOUT_MS = 4 * MINUTE_MS;
const RESPONSE_TIMEOUT_MS = MINUTE_MS;
const POLL_INTERVAL_MS = 250;
const LOG_TAIL_LINE_COUNT = 20;

/** True when this checkout's functions answer on the current port base. */
export async function areEmulatorsRunning(): Promise<boolean> {
  try {
    const response = await fetch(getFunctionUrl('getBuildDirectory'), {
      signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
    });
    return (await response.text()) === FUNCTIONS_BUILD_DIRECTORY;
  } catch {
    return false;
  }
}

function readLog(): string {
  return readFileSync(LOG_FILE, 'utf8');
}

function createStartupError(reason: string): Error {
  const logTail = readLog().split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
  return new Error(`${reason} End of ${LOG_FILE}:\n${logTail}`);
}

export async function waitUntilReady(cli: FirebaseCli): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!readLog().includes('All emulators ready')) {
    if (cli.hasExited()) {
      throw createStartupError('The Firebase CLI exited during startup.');
    }
    if (Date.now() > deadline) {
      throw createStartupError(
        `The emulators did not start within ${STARTUP_TIMEOUT_MS} ms.`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  // The CLI reports readiness even when the functions failed to load.
  if (!(await areEmulatorsRunning())) {
    throw createStartupError('The functions failed to load.');
  }
}

// Controls over the running emulators, for the seed, the bank desk and tests.
import { type App, getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import {
  FieldValue,
  type Firestore,
  getFirestore,
} from 'firebase-admin/firestore';
import { getClockReference } from '../functions/offsetClock';
import { PROJECT_ID } from './addresses';
import { emulatorEnvironment, getFunctionUrl } from './environment';

function getAdminApp(): App {
  // The Admin SDK reads emulator addresses only from the environment.
  Object.assign(process.env, emulatorEnvironment);
  return getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
}

export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}

/** Moves business time forward for every customer. Sessions use real time. */
export async function advanceClock(durationMs: number): Promise<void> {
  if (!Number.isSafeInteger(durationMs) || durationMs < 0) {
    throw new RangeError(
      `durationMs must be a non-negative integer, received ${durationMs}`,
    );
  }
  await getClockReference(getAdminFirestore()).set(
    { offsetMs: FieldValue.increment(durationMs) },
    { merge: true },
  );
}

export async function resetClock(): Promise<void> {
  await getClockReference(getAdminFirestore()).delete();
}

/** Runs every scheduled job once and resolves when all have finished. */
export async function runJobs(): Promise<void> {
  const response = await fetch(getFunctionUrl('runJobs'), { method: 'POST' });
  if (!response.ok) {
    throw new Error(
      `runJobs returned HTTP ${response.status}: ${await response.text()}`,
    );
  }
}

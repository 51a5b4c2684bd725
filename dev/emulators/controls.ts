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
import {
  emulatorEnvironment,
  getFunctionUrl,
  MAIL_CATCHER_URL,
} from './environment';
import type { CaughtMail, Mailbox } from './mailbox';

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

async function sendRequest(
  url: string,
  options?: RequestInit,
): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(
      `${url} returned HTTP ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

/** Runs every scheduled job once and resolves when all have finished. */
export async function runJobs(): Promise<void> {
  await sendRequest(getFunctionUrl('runJobs'), { method: 'POST' });
}

export async function getMailbox(address: string): Promise<Mailbox> {
  const response = await sendRequest(
    `${MAIL_CATCHER_URL}/mailboxes/${encodeURIComponent(address)}`,
  );
  return (await response.json()) as Mailbox;
}

/** Returns the mail sent to `address`, oldest first. */
export async function listCaughtMail(address: string): Promise<CaughtMail[]> {
  return (await getMailbox(address)).messages;
}

/** While down, the mail catcher refuses mail for every customer. */
export async function setMailServerDown(isDown: boolean): Promise<void> {
  await sendRequest(`${MAIL_CATCHER_URL}/outage`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ isDown }),
  });
}

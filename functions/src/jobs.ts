import { onSchedule } from 'firebase-functions/scheduler';
import { bankConfig } from '../../domain/bankConfig';
import { syncDueInstitutions } from './aggregation/syncJob';
import { sendHeldAlerts } from './alerts/triggers';
import { releaseExpiredHolds } from './cards/holds';
import type { ServerContext } from './context';
import { runDueMovements } from './movements/dueJob';
import { mailDueNotices } from './notices/noticeMail';
import { deleteStaleSignInAttempts } from './session/attempts';
import { deleteIdleSessions } from './session/sessions';
import { closeStatements } from './statements/closeJob';

const JOB_TIMEOUT_SECONDS = 540;

interface Job {
  /** In Cloud Scheduler's syntax and the bank's time zone. */
  schedule: string;
  /** Handles whatever is due, so it is safe to run at any time, or twice. */
  run(context: ServerContext): Promise<void>;
}

export const jobs: Record<string, Job> = {
  deleteIdleSessions: { schedule: 'every 1 minutes', run: deleteIdleSessions },
  syncDueInstitutions: {
    schedule: 'every 1 minutes',
    run: syncDueInstitutions,
  },
  runDueMovements: { schedule: 'every 10 minutes', run: runDueMovements },
  releaseExpiredHolds: {
    schedule: 'every 10 minutes',
    run: releaseExpiredHolds,
  },
  sendHeldAlerts: { schedule: 'every 1 minutes', run: sendHeldAlerts },
  mailDueNotices: { schedule: 'every 1 minutes', run: mailDueNotices },
  closeStatements: { schedule: 'every 10 minutes', run: closeStatements },
  deleteStaleSignInAttempts: {
    schedule: 'every day 03:00',
    run: deleteStaleSignInAttempts,
  },
};

export function createScheduledFunctions(context: ServerContext) {
  const options = {
    timeZone: bankConfig.timeZone,
    timeoutSeconds: JOB_TIMEOUT_SECONDS,
  };
  return Object.fromEntries(
    Object.entries(jobs).map(([name, { schedule, run }]) => [
      name,
      onSchedule({ ...options, schedule }, () => run(context)),
    ]),
  );
}

import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '../../domain/time';
import { startFakeProviderServer } from '../../test/fakes/provider/server';
import { PROVIDER_LOGIN } from '../logins';
import { ports } from '../ports';
import { generateLinkedHistory } from '../seed/linkedHistories';
import { runJobs } from './controls';
import { getFunctionUrl } from './environment';
import { startFirebaseCli } from './firebaseCli';
import { buildDevFunctions } from './functionsBuild';
import { startMailCatcher } from './mailCatcher';
import { startMetadataSink } from './metadataSink';
import { assertToolsInstalled, assertPortFree } from './prerequisites';
import { waitUntilReady } from './readiness';
import {
  createServiceGroup,
  type RunningService,
  TERMINATION_SIGNALS,
} from './service';

interface EmulatorOptions {
  /** Data is loaded from here and saved on stop. Omit it to start empty. */
  dataDirectory?: string;
  /** Runs the jobs every minute and reloads edits. Either would disturb a test. */
  isInteractive?: boolean;
}

const REQUIRED_PORT_NAMES = [
  'auth',
  'firestore',
  'functions',
  'provider',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
  'inspector',
  'metadataSink',
  'smtp',
  'mailCatcher',
] as const;

/** Stands in for Cloud Scheduler, which has no emulator. */
async function startJobTimer(): Promise<RunningService> {
  const timer = setInterval(() => runJobs().catch(console.error), MINUTE_MS);
  return { stop: async () => clearInterval(timer) };
}

/** Starts the local backend. It stops on `stop()` or a termination signal. */
export async function startEmulators({
  dataDirectory,
  isInteractive = true,
}: EmulatorOptions = {}): Promise<RunningService> {
  assertToolsInstalled();
  await Promise.all(REQUIRED_PORT_NAMES.map(assertPortFree));
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
  }
  const getDataPath = (name: string) =>
    dataDirectory && path.resolve(dataDirectory, name);

  const { start, stop } = createServiceGroup();
  TERMINATION_SIGNALS.forEach(signal => process.on(signal, stop));
  try {
    await start(startMetadataSink);
    await start(startMailCatcher);
    await start(() =>
      startFakeProviderServer({
        port: ports.provider,
        logins: [PROVIDER_LOGIN],
        generateHistory: generateLinkedHistory,
        webhookUrl: getFunctionUrl('receiveProviderWebhook'),
        stateFile: getDataPath('provider.json'),
      }),
    );
    await start(() => buildDevFunctions({ shouldWatch: isInteractive }));
    const cli = await start(() => startFirebaseCli(getDataPath('firebase')));
    await waitUntilReady(cli);
    if (isInteractive) {
      await start(startJobTimer);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}

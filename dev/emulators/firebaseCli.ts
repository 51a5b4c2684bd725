import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ports } from '../ports';
import { LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { emulatorEnvironment } from './environment';
import {
  BUILD_DIRECTORY,
  LOG_DIRECTORY,
  LOG_FILE,
  ROOT_DIRECTORY,
} from './paths';
import type { RunningService } from './service';

export interface FirebaseCli extends RunningService {
  hasExited(): boolean;
}

const CONFIG_FILE = path.join(BUILD_DIRECTORY, 'firebase.json');

function writeJson(file: string, value: unknown): void {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, JSON.stringify(value, null, 2));
}

/** The CLI reads ports only from a file, so each port base gets its own. */
function writeEmulatorConfig(): void {
  const host = LOOPBACK_HOST;
  writeJson(CONFIG_FILE, {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.websocket,
      },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
    },
  });
}

/** Turns off the CLI's update check, message of the day and usage reports. */
function createCliEnvironment(temporaryDirectory: string): NodeJS.ProcessEnv {
  writeJson(path.join(temporaryDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
    usage: false,
  });
  return {
    ...process.env,
    ...emulatorEnvironment,
    XDG_CONFIG_HOME: temporaryDirectory,
    // Holds the hub's locator file, which concurrent sets must not share.
    TMPDIR: temporaryDirectory,
    VSCODE_WEBHOOK_PORT: String(ports.metadataSink),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
}

function getCliArguments(dataDirectory: string | undefined): string[] {
  return [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${CONFIG_FILE}`,
    // Runs every function in one warm worker instead of cold-starting each.
    `--inspect-functions=${ports.inspector}`,
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
}

export async function startFirebaseCli(
  dataDirectory: string | undefined,
): Promise<FirebaseCli> {
  writeEmulatorConfig();
  fs.mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logDescriptor = fs.openSync(LOG_FILE, 'w');
  const temporaryDirectory = fs.mkdtempSync(path.join(tmpdir(), 'tributary-'));
  const supervisor = spawn(
    process.execPath,
    [
      require.resolve('./supervisor.js'),
      'firebase',
      ...getCliArguments(dataDirectory),
    ],
    {
      cwd: LOG_DIRECTORY,
      env: createCliEnvironment(temporaryDirectory),
      stdio: ['pipe', logDescriptor, logDescriptor],
      // Keeps Ctrl-C from reaching the CLI, which on a second signal skips the
      // export and leaves Java running.
      detached: true,
    },
  );
  const exited = once(supervisor, 'exit');
  return {
    hasExited: () => supervisor.exitCode !== null,
    async stop() {
      supervisor.stdin?.destroy();
      await exited;
      fs.closeSync(logDescriptor);
      fs.rmSync(temporaryDirectory, { recursive: true, force: true });
    },
  };
}

// `npm run dev`: starts the emulators, seeds the bank and serves the preview.
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPreviewServer } from './browser/previewServer';
import { startEmulators } from './emulators';
import { LOOPBACK_HOST } from './emulators/addresses';
import { ROOT_DIRECTORY } from './emulators/paths';
import { assertPortFree } from './emulators/prerequisites';
import { createServiceGroup, TERMINATION_SIGNALS } from './emulators/service';
import { ALL_LOGINS } from './logins';
import { portBase, ports } from './ports';
import { isBankEmpty, seedBank } from './seed/seedBank';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, `.local/data/${portBase}`);
/** Exists during a seed, so the next run discards an interrupted seed's data. */
const SEED_MARKER_FILE = path.join(DATA_DIRECTORY, 'seed-in-progress');

const services = createServiceGroup();
let isStopping = false;

async function seedIfEmpty(): Promise<void> {
  if (await isBankEmpty()) {
    console.log('Seeding the sample bank…');
    writeFileSync(SEED_MARKER_FILE, '');
    await seedBank();
    // During shutdown, the export may have run before the seed's last writes.
    if (!isStopping) {
      rmSync(SEED_MARKER_FILE);
    }
  }
}

function printInstructions(): void {
  console.log(
    `\nTributary is running at http://${LOOPBACK_HOST}:${ports.preview}\n`,
  );
  const header = {
    username: 'Username',
    password: 'Password',
    description: 'For',
  };
  for (const { username, password, description } of [header, ...ALL_LOGINS]) {
    console.log(`  ${username.padEnd(10)}${password.padEnd(15)}${description}`);
  }
  console.log(
    '\nCtrl-C saves the data and stops. `npm run dev -- --reset` clears the data.',
  );
}

async function handleTerminationSignal(): Promise<void> {
  // npm forwards Ctrl-C, so the signal can arrive twice.
  if (!isStopping) {
    isStopping = true;
    console.log('\nStopping…');
    await services.stop();
  }
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { reset: { type: 'boolean' } },
  });
  // Checked first, so that a second run never deletes the first run's data.
  await assertPortFree('preview');
  if (options.reset || existsSync(SEED_MARKER_FILE)) {
    rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  }

  TERMINATION_SIGNALS.forEach(signal =>
    process.on(signal, handleTerminationSignal),
  );
  console.log('Starting the Firebase emulators…');
  await services.start(() => startEmulators({ dataDirectory: DATA_DIRECTORY }));
  await seedIfEmpty();
  await services.start(startPreviewServer);
  printInstructions();
}

main().catch(async (error: Error) => {
  if (!isStopping) {
    console.error(error.message);
    process.exitCode = 1;
  }
  await services.stop();
});

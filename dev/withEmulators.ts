// Runs a command against the emulators, starting them unless they are running.
import './emulators/selectTestPorts';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from './emulators';
import { emulatorEnvironment } from './emulators/environment';
import { areEmulatorsRunning } from './emulators/readiness';
import { TERMINATION_SIGNALS } from './emulators/service';

async function runCommand(command: string, args: string[]): Promise<number> {
  const child = spawn(command, args, {
    env: { ...process.env, ...emulatorEnvironment },
    stdio: 'inherit',
  });
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => child.kill(signal));
  }
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

async function main(): Promise<void> {
  const [command, ...args] = process.argv.slice(2);
  if (!command) {
    throw new Error('Usage: tsx dev/withEmulators.ts <command> [arguments]');
  }
  const emulators = (await areEmulatorsRunning())
    ? null
    : await startEmulators({ isInteractive: false });
  try {
    process.exitCode = await runCommand(command, args);
  } finally {
    await emulators?.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

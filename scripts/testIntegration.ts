// Runs the suites that need the emulators. Each group has its own emulators, so
// groups can run in parallel and share no clock or data.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { TEST_PORT_BASE } from '../dev/emulators/addresses';

const PORTS_PER_GROUP = 20;

// Each group keeps about one core busy. The longest start first.
const GROUP_COMMANDS = [
  'npm run test:e2e -- --project=features',
  'npm run test:e2e -- --project=faults',
  'npm run test:e2e -- --project=a11y --project=desk',
  'npm run test:functions && npm run test:rules',
];

const firstPortBase = Number(process.env.TRIBUTARY_PORT_BASE ?? TEST_PORT_BASE);

/** Resolves to true if `command` passes and its queries all have indexes. */
async function runGroup(command: string, groupIndex: number): Promise<boolean> {
  const portBase = firstPortBase + groupIndex * PORTS_PER_GROUP;
  const child = spawn(
    'tsx',
    ['dev/withEmulators.ts', 'sh', '-c', `${command} && npm run test:indexes`],
    {
      env: { ...process.env, TRIBUTARY_PORT_BASE: String(portBase) },
      stdio: 'inherit',
    },
  );
  await once(child, 'exit');
  return child.exitCode === 0;
}

async function runAllGroups(): Promise<void> {
  const limit = pLimit(availableParallelism());
  const results = await Promise.all(
    GROUP_COMMANDS.map((command, index) => limit(runGroup, command, index)),
  );
  for (const command of GROUP_COMMANDS.filter((_, index) => !results[index])) {
    console.error(`Failed: ${command}`);
    process.exitCode = 1;
  }
}

runAllGroups();

// Run through dev/withEmulators.ts, as `npm run simulate` does. A seed fixes
// the random choices, but not which side wins a race.
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseConfig } from '../../domain/config';
import { runSimulation } from './runSimulation';

const MAX_SEED = 2 ** 31 - 2;

const optionsSchema = z.object({
  seed: z.coerce.number().int().min(1).max(MAX_SEED),
  steps: z.coerce.number().int().min(1),
});

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(1, MAX_SEED)) },
      steps: { type: 'string', default: '500' },
    },
  });
  const { seed, steps } = parseConfig(
    'the command line',
    optionsSchema,
    values,
  );
  console.log(`Simulating ${steps} steps with seed ${seed}`);
  const summary = await runSimulation({
    seed,
    stepCount: steps,
    onAudit: stepNumber => console.log(`No violation in ${stepNumber} steps`),
  });
  console.log(summary);
}

main().catch((error: Error) => {
  console.error(error);
  process.exitCode = 1;
});

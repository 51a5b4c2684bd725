import countBy from 'lodash/countBy';
import { createIsolatedBank } from '../support/isolatedBank';
import { assertInvariants } from './invariants';
import { getToday } from './model/dates';
import { runCommands } from './runCommands';
import { drawStep } from './steps';
import { createWorld } from './world';

// Outcomes and balances are compared on every step; an audit reads the whole database.
const STEPS_PER_AUDIT = 500;
const STEP_DURATION_MS = 1000;

interface SimulationOptions {
  seed: number;
  stepCount: number;
  onAudit?(stepNumber: number): void;
}

/** Rejects on the first violation, with the seed and the step's number. */
export async function runSimulation({
  seed,
  stepCount,
  onAudit,
}: SimulationOptions) {
  const bank = createIsolatedBank();
  const stepNames: string[] = [];
  try {
    const world = await createWorld(bank, seed);
    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) {
      world.model.now += STEP_DURATION_MS;
      const { name, commands } = drawStep(world);
      stepNames.push(name);
      bank.context.clock.setEpochMs(world.model.now);
      world.model = await runCommands(bank, world.model, commands);
      if (stepNumber % STEPS_PER_AUDIT === 0 || stepNumber === stepCount) {
        await assertInvariants(bank, world.model);
        onAudit?.(stepNumber);
      }
    }
    return {
      lastDate: getToday(world.model),
      stepCounts: countBy(stepNames),
      statusCounts: countBy(world.model.items, 'status'),
      depositStatusCounts: countBy(world.model.deposits, 'status'),
    };
  } catch (cause) {
    throw new Error(
      `Simulation with seed ${seed} failed at step ${stepNames.length} (${stepNames.at(-1) ?? 'setup'})`,
      { cause },
    );
  } finally {
    await bank.close();
  }
}

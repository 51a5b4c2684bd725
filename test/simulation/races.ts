import {
  createResolveCommand,
  createSettleCommand,
  createSubmitCommand,
  JOB_COMMAND,
} from './commands';
import { drawCancelCommand, drawElement, drawRequest } from './draw';
import { getToday, shiftDate } from './model/dates';
import { listProcessingPayments } from './model/orders';
import { listDueItems } from './model/schedule';
import type { StepGenerator, World } from './world';

/** The model's job is atomic, which holds while no series is due twice. */
function canRaceJob({ model }: World): boolean {
  const dueItems = listDueItems(model);
  const lastWeek = shiftDate(getToday(model), -7);
  return (
    dueItems.length > 0 &&
    dueItems.every(item => !item.repeat || item.sendOn > lastWeek)
  );
}

// Races have low weights, since each collision takes seconds on the emulator.
export const RACE_GENERATORS: Record<string, StepGenerator> = {
  raceSameRequest: {
    weight: 1,
    generate(world) {
      const request = drawRequest(world);
      return [createSubmitCommand(request), createSubmitCommand(request)];
    },
  },
  raceEqualOrders: {
    weight: 1,
    generate(world) {
      const request = drawRequest(world);
      const copy = { ...request, requestKey: `${request.requestKey}-copy` };
      return [createSubmitCommand(request), createSubmitCommand(copy)];
    },
  },
  raceResolve: {
    weight: 1,
    generate(world) {
      const request = drawRequest(world);
      return [createSubmitCommand(request), createResolveCommand(request)];
    },
  },
  raceSettlements: {
    weight: 1,
    isEnabled: world => listProcessingPayments(world.model).length > 0,
    generate(world) {
      const payment = drawElement(world, listProcessingPayments(world.model));
      const command = createSettleCommand(payment, 'failed');
      return [command, command];
    },
  },
  raceJobs: {
    weight: 2,
    isEnabled: canRaceJob,
    generate: () => [JOB_COMMAND, JOB_COMMAND],
  },
  raceCancel: {
    weight: 2,
    isEnabled: canRaceJob,
    generate: world => [
      JOB_COMMAND,
      drawCancelCommand(world, listDueItems(world.model)),
    ],
  },
};

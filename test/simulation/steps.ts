import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import {
  type Command,
  createPostCommand,
  createReadLimitCommand,
  createReplacePayeeCommand,
  createResolveCommand,
  createSettleCommand,
  createSubmitCommand,
  JOB_COMMAND,
} from './commands';
import { DEPOSIT_GENERATORS } from './depositSteps';
import {
  drawBoolean,
  drawCancelCommand,
  drawElement,
  drawRequest,
  RECENT_COUNT,
} from './draw';
import { listProcessingPayments } from './model/orders';
import { listScheduledItems } from './model/schedule';
import { RACE_GENERATORS } from './races';
import type { StepGenerator, World } from './world';

function hasRequests({ requests }: World): boolean {
  return requests.length > 0;
}

function drawRecentRequest(world: World) {
  return drawElement(world, world.requests.slice(-RECENT_COUNT));
}

const STEP_GENERATORS: Record<string, StepGenerator> = {
  submit: {
    weight: 72,
    generate: world => [createSubmitCommand(drawRequest(world))],
  },
  resubmit: {
    weight: 12,
    isEnabled: hasRequests,
    generate: world => [createSubmitCommand(drawRecentRequest(world))],
  },
  reuseKey: {
    weight: 4,
    isEnabled: hasRequests,
    generate(world) {
      const request = drawRecentRequest(world);
      const order = { ...request.order, amount: request.order.amount + 1 };
      return [createSubmitCommand({ ...request, order })];
    },
  },
  readLimit: {
    weight: 12,
    isEnabled: hasRequests,
    generate: world => [createReadLimitCommand(drawRecentRequest(world))],
  },
  resolveSentKey: {
    weight: 6,
    isEnabled: hasRequests,
    generate: world => [createResolveCommand(drawRecentRequest(world))],
  },
  resolveUnsentKey: {
    weight: 3,
    generate: world => [createResolveCommand(drawRequest(world))],
  },
  cancelScheduled: {
    weight: 10,
    isEnabled: ({ model }) => listScheduledItems(model).length > 0,
    generate: world => [
      drawCancelCommand(world, listScheduledItems(world.model)),
    ],
  },
  cancelRecent: {
    weight: 6,
    isEnabled: ({ model }) => model.items.length > 0,
    generate: world => [
      drawCancelCommand(world, world.model.items.slice(-RECENT_COUNT)),
    ],
  },
  settle: {
    weight: 22,
    isEnabled: world => listProcessingPayments(world.model).length > 0,
    generate(world) {
      const payment = drawElement(world, listProcessingPayments(world.model));
      const status = drawBoolean(world, 60) ? 'sent' : 'failed';
      return [createSettleCommand(payment, status)];
    },
  },
  postExternalAmount: {
    weight: 16,
    generate(world) {
      const { id, type } = drawElement(world, world.model.accounts);
      const range =
        type === 'loan' ? ([-40_000, -1] as const) : ([1, 90_000] as const);
      return [createPostCommand(id, world.drawInteger(range))];
    },
  },
  replacePayee: {
    weight: 2,
    generate: world => [
      createReplacePayeeCommand(drawElement(world, world.model.payees)),
    ],
  },
  runJob: { weight: 16, generate: () => [JOB_COMMAND] },
  // Midnight at the bank is 04:00 or 05:00 UTC, depending on daylight saving time.
  advanceToNearMidnight: {
    weight: 16,
    generate({ model, drawInteger }) {
      const nextUtcMidnight = Math.ceil(model.now / DAY_MS) * DAY_MS;
      model.now =
        nextUtcMidnight + 4 * HOUR_MS + drawInteger([-30, 90]) * MINUTE_MS;
      return [];
    },
  },
  skipDays: {
    weight: 1,
    generate({ model, drawInteger }) {
      model.now += drawInteger([2, 20]) * DAY_MS;
      return [];
    },
  },
  ...RACE_GENERATORS,
  ...DEPOSIT_GENERATORS,
};

export function drawStep(world: World): { name: string; commands: Command[] } {
  const weightedEntries = Object.entries(STEP_GENERATORS)
    .filter(([, generator]) => generator.isEnabled?.(world) ?? true)
    .flatMap(entry => Array.from({ length: entry[1].weight }, () => entry));
  const [name, generator] = drawElement(world, weightedEntries);
  return { name, commands: generator.generate(world) };
}

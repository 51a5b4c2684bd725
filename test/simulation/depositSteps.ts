import { createCheckImage } from '../support/checkImages';
import type { Command } from './commands';
import { drawBoolean, drawElement, RECENT_COUNT } from './draw';
import {
  listPendingDeposits,
  reviewDeposit,
  type ReviewStatus,
  submitDeposit,
} from './model/deposits';
import {
  DAILY_LIMITS,
  type ModelDeposit,
  type ModelDepositRequest,
} from './model/state';
import type { StepGenerator, World } from './world';

const BOUNDARY_AMOUNTS = [
  DAILY_LIMITS.deposits / 2,
  DAILY_LIMITS.deposits,
  DAILY_LIMITS.deposits + 1,
];
const FINAL_STATUSES = ['accepted', 'rejected'] as const;

function createDepositCommand(request: ModelDepositRequest): Command {
  const { userId, imageSeeds, ...fields } = request;
  const input = {
    ...fields,
    front: createCheckImage(imageSeeds[0]),
    back: createCheckImage(imageSeeds[1]),
  };
  // The server generates ids, so the model adopts them.
  let receiptId = 'a new receipt';
  return {
    description: `deposit ${JSON.stringify(request)}`,
    async runOnServer(bank) {
      receiptId = (await bank.callAsCustomer(userId, 'submitDeposit', input))
        .id;
      return receiptId;
    },
    runOnModel: model => submitDeposit(model, request, receiptId),
  };
}

function createReviewCommand(
  { id }: ModelDeposit,
  status: ReviewStatus,
): Command {
  const reason = status === 'rejected' ? 'It isn’t signed.' : undefined;
  return {
    description: `review deposit ${id} as ${status}`,
    async runOnServer(bank) {
      await bank.callAsBank('reviewDeposit', { depositId: id, status, reason });
    },
    runOnModel: model => reviewDeposit(model, id, status),
  };
}

function hasDeposits({ model }: World): boolean {
  return model.deposits.length > 0;
}

function hasPendingDeposits({ model }: World): boolean {
  return listPendingDeposits(model).length > 0;
}

function drawRecentDeposit(world: World): ModelDeposit {
  return drawElement(world, world.model.deposits.slice(-RECENT_COUNT));
}

/** Some requests reuse an image, or name a loan or another customer's account. */
function drawDepositRequest(world: World): ModelDepositRequest {
  const { accounts } = world.model;
  const account = drawElement(
    world,
    accounts.filter(({ type }) => type !== 'loan'),
  );
  const requestKey = `deposit-${world.depositRequestCount++}`;
  const drawImageSeed = (side: string) =>
    hasDeposits(world) && drawBoolean(world, 15)
      ? drawElement(world, drawRecentDeposit(world).request.imageSeeds)
      : `${requestKey}-${side}`;
  return {
    userId: account.userId,
    requestKey,
    accountId: drawBoolean(world, 10)
      ? drawElement(world, accounts).id
      : account.id,
    amount: drawBoolean(world, 30)
      ? drawElement(world, BOUNDARY_AMOUNTS)
      : world.drawInteger([1, 40_000]),
    imageSeeds: [drawImageSeed('front'), drawImageSeed('back')],
  };
}

function drawNextReview(world: World, deposit: ModelDeposit): Command {
  const status =
    deposit.status === 'submitted'
      ? 'underReview'
      : drawElement(world, FINAL_STATUSES);
  return createReviewCommand(deposit, status);
}

export const DEPOSIT_GENERATORS: Record<string, StepGenerator> = {
  deposit: {
    weight: 20,
    generate: world => [createDepositCommand(drawDepositRequest(world))],
  },
  reuseDepositKey: {
    weight: 4,
    isEnabled: hasDeposits,
    generate(world) {
      const { request } = drawRecentDeposit(world);
      const amount = request.amount + world.drawInteger([0, 1]);
      return [createDepositCommand({ ...request, amount })];
    },
  },
  reviewPendingDeposit: {
    weight: 22,
    isEnabled: hasPendingDeposits,
    generate(world) {
      const deposit = drawElement(world, listPendingDeposits(world.model));
      return [drawNextReview(world, deposit)];
    },
  },
  reviewRecentDeposit: {
    weight: 4,
    isEnabled: hasDeposits,
    generate(world) {
      const status = drawElement(world, [
        'underReview',
        ...FINAL_STATUSES,
      ] as const);
      return [createReviewCommand(drawRecentDeposit(world), status)];
    },
  },
  raceEqualDeposits: {
    weight: 1,
    generate(world) {
      const request = drawDepositRequest(world);
      const copy = { ...request, requestKey: `${request.requestKey}-copy` };
      return [createDepositCommand(request), createDepositCommand(copy)];
    },
  },
  raceReviews: {
    weight: 1,
    isEnabled: hasPendingDeposits,
    generate(world) {
      const deposit = drawElement(world, listPendingDeposits(world.model));
      return [drawNextReview(world, deposit), drawNextReview(world, deposit)];
    },
  },
};

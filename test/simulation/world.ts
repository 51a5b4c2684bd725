import { createRandomSource, type DrawInteger } from '../../dev/seed/random';
import {
  COMPANY_PAYEE,
  type IsolatedBank,
  PERSON_PAYEE,
} from '../support/isolatedBank';
import type { Command } from './commands';
import {
  DAILY_LIMITS,
  type Model,
  type ModelRequest,
  postExternalAmount,
} from './model/state';

// Two days before daylight saving time starts, so that a short run crosses it.
const START_TIME = Date.parse('2027-03-12T15:00Z');
const CUSTOMER_COUNT = 2;
const OPENING_BALANCES = [
  ['checking', 150_000],
  ['savings', 80_000],
  ['loan', -60_000],
] as const;

export interface World {
  model: Model;
  /** Every request generated so far, whatever its outcome. */
  requests: ModelRequest[];
  depositRequestCount: number;
  drawInteger: DrawInteger;
}

export interface StepGenerator {
  weight: number;
  isEnabled?(world: World): boolean;
  /** The commands of one step run in parallel. */
  generate(world: World): Command[];
}

async function addCustomer(bank: IsolatedBank, model: Model): Promise<void> {
  const userId = await bank.enrollCustomer({ dailyLimits: DAILY_LIMITS });
  for (const [type, balance] of OPENING_BALANCES) {
    const id = await bank.openAccount({ userId, type, name: type }, balance);
    model.accounts.push({ id, userId, type, balance: 0 });
    postExternalAmount(model, id, balance);
  }
  for (const details of [PERSON_PAYEE, COMPANY_PAYEE]) {
    const id = await bank.storePayee(userId, details);
    model.payees.push({ id, userId, kind: details.kind });
  }
}

export async function createWorld(
  bank: IsolatedBank,
  seed: number,
): Promise<World> {
  const model: Model = {
    now: START_TIME,
    accounts: [],
    payees: [],
    items: [],
    deposits: [],
    keys: new Map(),
    externalTotal: 0,
  };
  for (let index = 0; index < CUSTOMER_COUNT; index++) {
    await addCustomer(bank, model);
  }
  return {
    model,
    requests: [],
    depositRequestCount: 0,
    drawInteger: createRandomSource(seed),
  };
}

import assert from 'node:assert';
import { type Command, createCancelCommand } from './commands';
import { getNextDate, getToday, shiftDate } from './model/dates';
import { listScheduledItems } from './model/schedule';
import type { ModelItem, ModelOrder, ModelRequest } from './model/state';
import type { World } from './world';

export const RECENT_COUNT = 20;

export function drawElement<Element>(
  { drawInteger }: World,
  elements: readonly Element[],
): Element {
  const element = elements[drawInteger([0, elements.length - 1])];
  assert(element !== undefined, 'elements must not be empty');
  return element;
}

export function drawBoolean(
  { drawInteger }: World,
  truePercent: number,
): boolean {
  return drawInteger([1, 100]) <= truePercent;
}

/** Round amounts reach a limit exactly, and `balance` empties the account. */
function drawAmount(world: World, balance: number): number {
  const boundaryAmounts = [25_000, 50_000, 50_001, balance, balance + 1];
  return drawBoolean(world, 35)
    ? Math.max(drawElement(world, boundaryAmounts), 1)
    : world.drawInteger([1, 40_000]);
}

function drawRepeat(world: World, sendOn: string): ModelOrder['repeat'] {
  return {
    frequency: drawElement(world, [
      'weekly',
      'everyTwoWeeks',
      'monthly',
    ] as const),
    endOn: drawBoolean(world, 75)
      ? shiftDate(sendOn, world.drawInteger([0, 70]))
      : null,
  };
}

/** Favors the dates on which the customer's repeats have no reservation yet. */
function drawSendDate(world: World, userId: string): string {
  const repeatDates = listScheduledItems(world.model)
    .filter(item => item.userId === userId)
    .flatMap(item => getNextDate(item) ?? []);
  if (repeatDates.length > 0 && drawBoolean(world, 10)) {
    return drawElement(world, repeatDates);
  }
  const dayOffset = drawBoolean(world, 45) ? 0 : world.drawInteger([-1, 5]);
  return shiftDate(getToday(world.model), dayOffset);
}

function drawOrder(world: World, userId: string): ModelOrder {
  const { accounts, payees } = world.model;
  // Unrestricted orders may name a loan, one account twice, or another customer's data.
  const isUnrestricted = drawBoolean(world, 8);
  const from = drawElement(
    world,
    accounts.filter(
      account =>
        account.userId === userId &&
        (isUnrestricted || account.type !== 'loan'),
    ),
  );
  const isDestination = (entry: { id: string; userId: string }) =>
    isUnrestricted || (entry.userId === userId && entry.id !== from.id);
  const sendOn = drawSendDate(world, userId);
  const fields = {
    fromAccountId: from.id,
    amount: drawAmount(world, from.balance),
    sendOn,
    repeat: drawBoolean(world, 15) ? drawRepeat(world, sendOn) : null,
  };
  if (drawBoolean(world, 50)) {
    const toAccountId = drawElement(world, accounts.filter(isDestination)).id;
    return { ...fields, type: 'transfer', toAccountId };
  }
  const payeeId = drawElement(world, payees.filter(isDestination)).id;
  return { ...fields, type: 'payment', payeeId, memo: '' };
}

/** Draws a request with a new key, and records it in `world.requests`. */
export function drawRequest(world: World): ModelRequest {
  const { userId } = drawElement(world, world.model.accounts);
  const requestKey = `key-${world.requests.length}`;
  const request = { userId, requestKey, order: drawOrder(world, userId) };
  world.requests.push(request);
  return request;
}

export function drawCancelCommand(world: World, items: ModelItem[]): Command {
  const scope = drawBoolean(world, 50) ? 'occurrence' : 'series';
  return createCancelCommand(drawElement(world, items), scope);
}

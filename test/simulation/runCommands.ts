import { inspect } from 'node:util';
import { GrpcStatus } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import { Refusal } from '../../domain/refusals';
import type { IsolatedBank } from '../support/isolatedBank';
import type { Command, Outcome } from './commands';
import { listDueItems } from './model/schedule';
import { getById, type Model, type ModelItem } from './model/state';

async function getServerOutcome(
  bank: IsolatedBank,
  command: Command,
): Promise<Outcome> {
  try {
    return await command.runOnServer(bank);
  } catch (error) {
    if (error instanceof Refusal) {
      return `refused:${error.code}`;
    }
    // An aborted transaction wrote nothing, and a client would retry it.
    if ((error as { code?: number }).code === GrpcStatus.ABORTED) {
      return getServerOutcome(bank, command);
    }
    throw error;
  }
}

async function readServerState(
  { context, collections }: IsolatedBank,
  { accounts }: Model,
  items: ModelItem[],
) {
  const snapshots = await context.firestore.getAll(
    ...accounts.map(({ id }) => collections.accounts.doc(id)),
    ...items.map(({ id, type }) => collections[`${type}s`].doc(id)),
  );
  return {
    balances: snapshots
      .slice(0, accounts.length)
      .map(snapshot => snapshot.get('currentBalance')),
    statuses: snapshots
      .slice(accounts.length)
      .map(snapshot => snapshot.get('status')),
  };
}

function getModelState(model: Model, items: ModelItem[]) {
  return {
    balances: model.accounts.map(account => account.balance),
    statuses: items.map(({ id }) => getById(model.items, id).status),
  };
}

function listPermutations<Element>(elements: Element[]): Element[][] {
  if (elements.length <= 1) {
    return [elements];
  }
  return elements.flatMap((first, index) =>
    listPermutations(elements.toSpliced(index, 1)).map(rest => [
      first,
      ...rest,
    ]),
  );
}

/**
 * Runs `commands` on the server in parallel. Some serial order of them must give
 * the same outcomes and state on the model; returns the model after that order.
 */
export async function runCommands(
  bank: IsolatedBank,
  model: Model,
  commands: Command[],
): Promise<Model> {
  const dueItems = listDueItems(model);
  const actual = {
    outcomes: await Promise.all(
      commands.map(command => getServerOutcome(bank, command)),
    ),
    ...(await readServerState(bank, model, dueItems)),
  };
  const allowedResults = [];
  for (const permutation of listPermutations([...commands.entries()])) {
    const candidate = commands.length > 1 ? structuredClone(model) : model;
    const outcomes: Outcome[] = [];
    for (const [index, command] of permutation) {
      outcomes[index] = command.runOnModel(candidate);
    }
    const expected = { outcomes, ...getModelState(candidate, dueItems) };
    if (isEqual(actual, expected)) {
      return candidate;
    }
    allowedResults.push(expected);
  }
  const descriptions = commands.map(command => command.description);
  const details = inspect(
    { descriptions, actual, allowedResults },
    { depth: null },
  );
  throw new Error(`The server differs from the model: ${details}`);
}

import type { Page } from '@playwright/test';
import filter from 'lodash/filter';
import { deleteDocuments } from '../../../functions/src/deleteDocuments';
import { collections } from '../../support/collections';
import type { createCustomerWithAccounts } from '../support/customer';
import type { createDevice } from '../support/device';
import { listDocuments } from '../support/steps';

export const FIRESTORE_COMMIT_URL = /\/documents:commit/;

/** One flow under one fault. The scenarios of a flow share a page. */
export interface Scenario {
  page: Page;
  device: ReturnType<typeof createDevice>;
  customer: Awaited<ReturnType<typeof createCustomerWithAccounts>>;
  /** Counts from 1, and makes the scenario's names and amounts unique. */
  id: number;
}

type Step = (scenario: Scenario) => Promise<unknown>;

export interface Flow {
  name: string;
  /** Matches the request that carries the write. */
  writeUrl: string | RegExp;
  /** How the app resolves a write that got no response. */
  recovery:
    'requestKey' | 'editQueue' | 'liveQuery' | 'manualRetry' | 'background';
  /** Creates the scenario's data on the server. */
  seedServer?: Step;
  /** Goes from Home to the last step before the write. */
  openScreen: Step;
  submitWrite: Step;
  /** Defaults to `submitWrite`. */
  retryWrite?: Step;
  expectSuccess: Step;
  /** Counts how many times the server has applied the scenario's write. */
  countWrites(scenario: Scenario): Promise<number>;
}

export async function countDocuments(collectionName, customer, fields = {}) {
  return filter(await listDocuments(collectionName, customer), fields).length;
}

export function clearDocuments(collectionName, { userId }) {
  return deleteDocuments(
    collections[collectionName].where('userId', '==', userId),
  );
}

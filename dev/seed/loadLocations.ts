import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk';
import { MAX_LOCATIONS_PER_REQUEST } from '../../domain/callables/finder';
import { type BankLocation, locationSchema } from '../../domain/locations';
import { createBankIdToken } from '../bankClient';
import { callFunction } from '../emulators/callableClient';
import locationData from './locations.json';

export const SAMPLE_LOCATIONS = locationSchema.array().parse(locationData);

/** Sends `locations` through the bank's operation, within its request limit. */
export async function loadLocations(locations: BankLocation[]): Promise<void> {
  const idToken = await createBankIdToken();
  for (const batch of chunk(locations, MAX_LOCATIONS_PER_REQUEST)) {
    await callFunction(
      'loadLocations',
      { operationId: randomUUID(), locations: batch },
      idToken,
    );
  }
}

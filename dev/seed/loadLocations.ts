import chunk from 'lodash/chunk';
import { MAX_LOCATIONS_PER_REQUEST } from '../../domain/callables/finder';
import { type BankLocation, locationSchema } from '../../domain/locations';
import { createBankClient } from '../bankClient';
import locationData from './locations.json';

export const SAMPLE_LOCATIONS = locationSchema.array().parse(locationData);

/** Sends `locations` through the bank's operation, within its request limit. */
export async function loadLocations(locations: BankLocation[]): Promise<void> {
  const bank = createBankClient();
  for (const batch of chunk(locations, MAX_LOCATIONS_PER_REQUEST)) {
    await bank.call('loadLocations', { locations: batch });
  }
}

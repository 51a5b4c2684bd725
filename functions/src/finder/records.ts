import type { BankLocation } from '../../../domain/locations';

export interface LocationRecord extends BankLocation {
  geohash: string;
}

import type { Account } from '../../domain/accounts';
import type { CalendarDate } from '../../domain/calendar';
import type { BankCallableName } from '../../domain/callables/bank';
import type { Institution, SyncFailure } from '../../domain/institutions';
import type { User } from '../../domain/users';
import type { BankInput } from '../bankClient';

export const DESK_API_PATH = '/desk-api';

export interface BankOverview {
  today: CalendarDate;
  customers: User[];
}

export interface CustomerDetails {
  ownAccounts: Account[];
  linkedInstitutions: Institution[];
}

type BankOperations = {
  [Name in BankCallableName]: (request: BankInput<Name>) => Promise<unknown>;
};

/** Each operation is served at `POST {DESK_API_PATH}/{name}`. */
export interface DeskOperations extends BankOperations {
  getBankOverview(request: object): Promise<BankOverview>;
  getCustomerDetails(request: { userId: string }): Promise<CustomerDetails>;
  endSessions(request: { userId: string }): Promise<void>;
  setLinkFailure(request: {
    userId: string;
    providerInstitutionId: string;
    failure: SyncFailure | null;
  }): Promise<void>;
  advanceDate(request: { dayCount: number }): Promise<void>;
  runJobs(request: object): Promise<void>;
}

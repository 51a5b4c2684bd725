import type { Account } from '../../domain/accounts';
import type { CalendarDate } from '../../domain/calendar';
import type { CallableResult } from '../../domain/callables';
import type { BankCallableName } from '../../domain/callables/bank';
import type { Card } from '../../domain/cards';
import type { Deposit } from '../../domain/deposits';
import type { Institution, SyncFailure } from '../../domain/institutions';
import type { Payment } from '../../domain/movements/movement';
import type { Transaction } from '../../domain/transactions';
import type { User } from '../../domain/users';
import type { FakeTransaction } from '../../test/fakes/provider/history';
import type { HistoryControls } from '../../test/fakes/provider/historyControls';
import type { AccountScope } from '../../test/fakes/provider/state';
import type { BankInput } from '../bankClient';
import type { Mailbox } from '../emulators/mailbox';

export const DESK_API_PATH = '/desk-api';

export interface BankOverview {
  today: CalendarDate;
  customers: User[];
}

export interface LinkedAccount extends Account {
  /** Names the account at the fake provider. */
  scope: AccountScope;
}

export interface CustomerDetails {
  ownAccounts: Account[];
  linkedInstitutions: Institution[];
  /** Only those in the bank's currency, which the desk's amount fields use. */
  linkedAccounts: LinkedAccount[];
  processingPayments: Payment[];
  /** Those that are submitted or under review. */
  pendingDeposits: Deposit[];
  cards: Card[];
  holds: Transaction[];
}

/** Runs a control of the fake provider, then sends the provider's webhook. */
type HistoryOperation<Name extends keyof HistoryControls> = (
  request: Parameters<HistoryControls[Name]>[0],
) => Promise<void>;

export interface LinkedTransactionOperations {
  listPendingPurchases(request: AccountScope): Promise<FakeTransaction[]>;
  addLinkedTransaction: HistoryOperation<'addTransaction'>;
  postLinkedTransaction: HistoryOperation<'postTransaction'>;
  removeLinkedTransaction: HistoryOperation<'removeTransaction'>;
}

type BankOperations = {
  [
    Name in Exclude<
      BankCallableName,
      'listPayments' | 'listDeposits' | 'listCardOrders' | 'loadLocations'
    >
  ]: (request: BankInput<Name>) => Promise<CallableResult<Name>>;
};

/** Each operation is served at `POST {DESK_API_PATH}/{name}`. */
export interface DeskOperations
  extends BankOperations, LinkedTransactionOperations {
  getBankOverview(request: object): Promise<BankOverview>;
  getCustomerDetails(request: { userId: string }): Promise<CustomerDetails>;
  endSessions(request: { userId: string }): Promise<void>;
  setLinkFailure(request: {
    userId: string;
    providerInstitutionId: string;
    failure: SyncFailure | null;
  }): Promise<void>;
  getMailbox(request: { address: string }): Promise<Mailbox>;
  setMailServerDown(request: { isDown: boolean }): Promise<void>;
  advanceDate(request: { dayCount: number }): Promise<void>;
  runJobs(request: object): Promise<void>;
}

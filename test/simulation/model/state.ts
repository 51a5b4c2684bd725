// The model imports nothing from domain/ or functions/, so it shares no bug with them.

export type ModelOrder = {
  fromAccountId: string;
  amount: number;
  sendOn: string;
  repeat: {
    frequency: 'weekly' | 'everyTwoWeeks' | 'monthly';
    endOn: string | null;
  } | null;
} & (
  | { type: 'transfer'; toAccountId: string }
  | { type: 'payment'; payeeId: string; memo: string }
);

export type ModelItem = ModelOrder & {
  id: string;
  userId: string;
  status:
    'scheduled' | 'completed' | 'processing' | 'sent' | 'failed' | 'cancelled';
  limitKind: keyof typeof DAILY_LIMITS | null;
  /** `sendOn` while scheduled, then the date of execution. */
  limitDate: string;
  startOn: string;
  createdAt: number;
};

export interface ModelRequest {
  userId: string;
  requestKey: string;
  order: ModelOrder;
}

export interface ModelDepositRequest {
  userId: string;
  requestKey: string;
  accountId: string;
  amount: number;
  /** Equal seeds stand for equal images. */
  imageSeeds: [front: string, back: string];
}

export interface ModelDeposit {
  id: string;
  request: ModelDepositRequest;
  status: 'submitted' | 'underReview' | 'accepted' | 'rejected';
  submittedOn: string;
}

export interface Model {
  now: number;
  accounts: { id: string; userId: string; type: string; balance: number }[];
  payees: { id: string; userId: string; kind: 'person' | 'company' }[];
  items: ModelItem[];
  deposits: ModelDeposit[];
  /** By request key. Null marks a voided key. */
  keys: Map<string, { order: ModelOrder; itemId: string } | null>;
  /** The sum of everything that the bank posted from outside. */
  externalTotal: number;
}

export const DAILY_LIMITS = {
  transfers: 100_000,
  personPayments: 50_000,
  deposits: 60_000,
};

export function getById<Entry extends { id: string }>(
  entries: Entry[],
  id: string,
): Entry {
  const entry = entries.find(candidate => candidate.id === id);
  if (!entry) {
    throw new Error(`The model has no entry with id "${id}"`);
  }
  return entry;
}

export function postExternalAmount(
  model: Model,
  accountId: string,
  amount: number,
): void {
  getById(model.accounts, accountId).balance += amount;
  model.externalTotal += amount;
}

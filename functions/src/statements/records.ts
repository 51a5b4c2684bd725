import type { Account } from '../../../domain/accounts';
import type { MinorUnits } from '../../../domain/money';
import type { Statement } from '../../../domain/statements';
import type { Transaction } from '../../../domain/transactions';
import type { User } from '../../../domain/users';

export type StatementRow = Pick<Transaction, 'date' | 'description' | 'amount'>;

/** Written once, so a later change of name or address does not alter the PDF. */
export interface StatementRecord extends Statement {
  /** The path of the function that renders this statement. */
  pdfUrl: string;
  customer: Pick<User, 'fullName' | 'mailingAddress'>;
  account: Pick<Account, 'name' | 'mask' | 'currency'>;
  creditTotal: MinorUnits;
  /** Zero or negative. */
  debitTotal: MinorUnits;
  partCount: number;
  closedAt: number;
}

/** A slice of a statement's rows. Lists of statements do not download these. */
export interface StatementPart {
  id: string;
  userId: string;
  rows: StatementRow[];
}

/** The job's progress through all accounts, for the month that is its `id`. */
export interface StatementRun {
  id: string;
  lastAccountId: string | null;
  failedAccountIds: string[];
  /** True once every account has been visited. */
  isComplete: boolean;
}

export function getPartId(statementId: string, partIndex: number): string {
  return `${statementId}_${partIndex}`;
}

import type {
  AggregationProvider,
  WebhookRequest,
} from '../../functions/src/aggregation/provider';

interface SandboxTransaction {
  date: string;
  /** Unique within a test, so it identifies the row. */
  description: string;
  /** In minor units. Negative is money out. */
  amount: number;
  isPending: boolean;
}

/**
 * Drives one customer's login in the provider's test environment. Transaction
 * methods act on the first account, and resolve once the change can be fetched.
 */
export interface ProviderSandbox {
  provider: AggregationProvider;
  /** The name of an institution that `signIn` can sign in to. */
  institutionName: string;
  /** True if the provider points a posted row at its pending row. */
  hasReplacesId: boolean;
  /** Completes the hosted page at `url`. */
  signIn(url: string): Promise<void>;
  /** Must also resolve for a date before the provider's history. */
  addTransaction(transaction: SandboxTransaction): Promise<void>;
  postTransaction(description: string): Promise<void>;
  removeTransaction(description: string): Promise<void>;
  /** Makes the connection need a new sign-in. */
  expireLogin(): Promise<void>;
  /** Triggers a webhook for the connection, and returns it as received. */
  captureWebhook(): Promise<WebhookRequest>;
}

import { randomUUID } from 'node:crypto';
import type { CalendarDate } from '../../../domain/calendar';
import { isTransientFailure } from '../../../domain/institutions';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import {
  type AggregationProvider,
  ProviderError,
  type StartLinkRequest,
} from '../../../functions/src/aggregation/provider';
import type {
  TransactionPageRequest,
  TransactionPageResponse,
} from '../../../functions/src/aggregation/providerTransactions';
import { getBankDate } from '../../../functions/src/clock';
import { createControls, type FakeProviderControls } from './controls';
import {
  createHistory,
  type FakeHistory,
  type FakeTransaction,
  getCursorPage,
  getWindowPage,
} from './history';
import {
  FAKE_INSTITUTIONS,
  type FakeAccount,
  type FakeInstitution,
} from './institutions';
import {
  type AccountScope,
  type Connection,
  createEmptyState,
  type CustomerScope,
  type FakeProviderState,
  getConnectionId,
  getOverrides,
  type LinkPage,
} from './state';
import { type SignedWebhook, verifyWebhook } from './webhooks';

const LINK_PAGE_LIFETIME_MS = 20 * MINUTE_MS;
const RATE_LIMIT_RETRY_AFTER_MS = 5 * SECOND_MS;
const ACCOUNT_PAGE_SIZE = 3;
const TRANSACTION_PAGE_SIZE = 500;

export interface ProviderLogin {
  username: string;
  password: string;
}

export interface FakeProviderOptions {
  /** The first login sees the accounts exactly as `institutions` has them. */
  logins: readonly ProviderLogin[];
  institutions?: FakeInstitution[];
  baseUrl?: string;
  state?: FakeProviderState;
  getTime?: () => number;
  transactionPageSize?: number;
  /** Gives an account its initial rows. Without it, accounts start empty. */
  generateHistory?: (
    accountName: string,
    today: CalendarDate,
  ) => FakeTransaction[];
  deliverWebhook?: (webhook: SignedWebhook) => Promise<unknown>;
}

function getMask({ mask, isJoint }: FakeAccount, loginIndex: number) {
  if (mask === null || isJoint) {
    return mask;
  }
  return mask.replace(/\d/g, digit => `${(Number(digit) + loginIndex) % 10}`);
}

/** An in-memory aggregator. Every connection gets account ids of its own. */
export class FakeProvider implements AggregationProvider {
  readonly controls: FakeProviderControls;
  readonly verifyWebhook = verifyWebhook;
  private readonly logins: readonly ProviderLogin[];
  private readonly institutions: FakeInstitution[];
  private readonly baseUrl: string;
  private readonly state: FakeProviderState;
  private readonly getTime: () => number;
  private readonly transactionPageSize: number;
  private readonly generateHistory: FakeProviderOptions['generateHistory'];

  constructor(options: FakeProviderOptions) {
    this.logins = options.logins;
    this.institutions = options.institutions ?? FAKE_INSTITUTIONS;
    this.baseUrl = options.baseUrl ?? 'https://provider.invalid';
    this.state = options.state ?? createEmptyState();
    this.getTime = options.getTime ?? Date.now;
    this.transactionPageSize =
      options.transactionPageSize ?? TRANSACTION_PAGE_SIZE;
    this.generateHistory = options.generateHistory;
    this.controls = createControls(
      this.state,
      scope => this.getHistory(scope),
      async webhook => options.deliverWebhook?.(webhook),
    );
  }

  async searchInstitutions({ query }: { query: string }) {
    const words = query.toLowerCase().split(/\s+/);
    return this.institutions
      .filter(({ name }) =>
        words.every(word => name.toLowerCase().includes(word)),
      )
      .map(({ providerInstitutionId, name }) => ({
        providerInstitutionId,
        name,
      }));
  }

  async startLink(request: StartLinkRequest) {
    const { providerInstitutionId } =
      request.mode === 'new'
        ? this.getInstitution(request.providerInstitutionId)
        : this.getConnection(request.accessToken);
    const page: LinkPage = {
      userId: request.userId,
      providerInstitutionId,
      linkToken: randomUUID(),
      redirectUrl: request.redirectUrl,
      expiresAt: this.getTime() + LINK_PAGE_LIFETIME_MS,
      accessToken: request.mode === 'new' ? randomUUID() : request.accessToken,
      loginIndex: null,
      isCompleted: false,
    };
    this.assertReachable(page);
    this.state.linkPages.push(page);
    const { linkToken, expiresAt } = page;
    return { linkToken, expiresAt, url: `${this.baseUrl}/link/${linkToken}` };
  }

  async completeLink({
    userId,
    linkToken,
  }: {
    userId: string;
    linkToken: string;
  }) {
    const page = this.findLinkPage(linkToken);
    if (page?.userId !== userId) {
      throw new ProviderError('linkExpired');
    }
    if (!page.isCompleted) {
      this.completePage(page);
    }
    const { providerInstitutionId, name } = this.getInstitution(
      page.providerInstitutionId,
    );
    return {
      accessToken: page.accessToken,
      connectionId: getConnectionId(page),
      institution: { providerInstitutionId, name },
    };
  }

  async listAccounts({
    accessToken,
    cursor,
  }: {
    accessToken: string;
    cursor: string | null;
  }) {
    const accounts = this.getAccounts(this.getWorkingConnection(accessToken));
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + ACCOUNT_PAGE_SIZE;
    return {
      accounts: accounts.slice(startIndex, endIndex),
      nextCursor: endIndex < accounts.length ? String(endIndex) : null,
    };
  }

  async listTransactions(
    request: TransactionPageRequest,
  ): Promise<TransactionPageResponse> {
    const connection = this.getWorkingConnection(request.accessToken);
    const account = this.getAccounts(connection).find(
      ({ providerAccountId }) =>
        providerAccountId === request.providerAccountId,
    );
    if (!account) {
      throw new ProviderError('outage');
    }
    if (!getOverrides(this.state, connection).isHistoryReady) {
      return { type: 'notReady' };
    }
    const { transactionForm } = this.getInstitution(
      connection.providerInstitutionId,
    );
    const getPage =
      transactionForm === 'cursor' ? getCursorPage : getWindowPage;
    return getPage(
      this.getHistory({ ...connection, accountName: account.name }),
      request,
      {
        idPrefix: `${connection.accountIdPrefix}/`,
        pageSize: this.transactionPageSize,
      },
    );
  }

  async revokeAccess({ accessToken }: { accessToken: string }) {
    const connection = this.findConnection(accessToken);
    if (connection) {
      this.assertReachable(connection);
      this.state.connections = this.state.connections.filter(
        other => other !== connection,
      );
    }
  }

  /** Returns whether `login` is accepted. A reconnect needs its first login. */
  submitLogin(page: LinkPage, login: ProviderLogin): boolean {
    const loginIndex = this.logins.findIndex(
      ({ username, password }) =>
        username.toLowerCase() === login.username.trim().toLowerCase() &&
        password === login.password,
    );
    const connection = this.findConnection(page.accessToken);
    if (
      loginIndex < 0 ||
      (connection && connection.loginIndex !== loginIndex)
    ) {
      return false;
    }
    page.loginIndex = loginIndex;
    return true;
  }

  findLinkPage(linkToken: string): LinkPage | undefined {
    return this.state.linkPages.find(page => page.linkToken === linkToken);
  }

  isExpired(page: LinkPage): boolean {
    return this.getTime() >= page.expiresAt;
  }

  getInstitution(id: string): FakeInstitution {
    const institution = this.institutions.find(
      ({ providerInstitutionId }) => providerInstitutionId === id,
    );
    if (!institution) {
      throw new ProviderError('unknownInstitution');
    }
    return institution;
  }

  private completePage(page: LinkPage) {
    const { userId, providerInstitutionId, accessToken, loginIndex } = page;
    if (this.isExpired(page)) {
      throw new ProviderError('linkExpired');
    }
    if (loginIndex === null) {
      throw new ProviderError('linkIncomplete');
    }
    this.assertReachable(page);
    const overrides = getOverrides(this.state, page);
    const connection = this.findConnection(accessToken);
    if (!connection) {
      this.state.connections.push({
        userId,
        providerInstitutionId,
        accessToken,
        loginIndex,
        accountIdPrefix: randomUUID(),
      });
    } else if (overrides.shouldReissueIds) {
      connection.accountIdPrefix = randomUUID();
      overrides.shouldReissueIds = false;
    }
    overrides.failure = null;
    page.isCompleted = true;
  }

  private getAccounts(connection: Connection) {
    const overrides = getOverrides(this.state, connection);
    const { accounts } = this.getInstitution(connection.providerInstitutionId);
    return accounts
      .map((account, index) => ({
        ...account,
        ...overrides.balancesByAccountName[account.name],
        // The slash and the dot are invalid in Firestore ids and field paths.
        providerAccountId: `${connection.accountIdPrefix}/account.${index}`,
        mask: getMask(account, connection.loginIndex),
        balanceUpdatedAt: this.getTime(),
      }))
      .filter(({ name }) => !overrides.closedAccountNames.includes(name));
  }

  private getHistory(scope: AccountScope): FakeHistory {
    const { accountName } = scope;
    const { historiesByAccountName } = getOverrides(this.state, scope);
    historiesByAccountName[accountName] ??= createHistory(
      this.generateHistory?.(accountName, getBankDate(this.getTime())) ?? [],
    );
    return historiesByAccountName[accountName];
  }

  private getWorkingConnection(accessToken: string): Connection {
    const connection = this.getConnection(accessToken);
    this.assertReachable(connection);
    const { failure } = getOverrides(this.state, connection);
    if (failure) {
      throw new ProviderError(failure);
    }
    return connection;
  }

  private findConnection(token: string): Connection | undefined {
    return this.state.connections.find(
      ({ accessToken }) => accessToken === token,
    );
  }

  private getConnection(accessToken: string): Connection {
    const connection = this.findConnection(accessToken);
    if (!connection) {
      throw new ProviderError('revoked');
    }
    return connection;
  }

  private assertReachable(scope: CustomerScope) {
    const { failure } = getOverrides(this.state, scope);
    if (failure && isTransientFailure(failure)) {
      throw new ProviderError(
        failure,
        failure === 'rateLimited' ? RATE_LIMIT_RETRY_AFTER_MS : null,
      );
    }
  }
}

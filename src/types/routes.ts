import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BalanceAlert } from '../../domain/alerts';
import type { LinkTarget } from '../../domain/callables/linking';
import type { RequestReceipt } from '../../domain/callables/requests';
import type { TransactionReference } from '../../domain/history/annotations';
import type { HistoryRow } from '../../domain/history/digest';
import type { Movement } from '../../domain/movements/movement';
import type { Pairing } from '../../domain/outlook/pairing';
import type { RecurringSeries } from '../../domain/outlook/series';
import type { Payee, PayeeKind } from '../../domain/payees';
import type { Statement } from '../../domain/statements';

export type VisitorRoutes = {
  SignIn: undefined;
  Finder: undefined;
};

export type AccountsRoutes = {
  Accounts: undefined;
  AccountDetail: { accountId: string };
  TransactionSearch: undefined;
  Inbox: undefined;
  InstitutionDetail: { institutionId: string };
};

export type MoreRoutes = {
  More: undefined;
  Statements: undefined;
  Finder: undefined;
  Preferences: undefined;
};

export type TabRoutes = {
  AccountsTab: NavigatorScreenParams<AccountsRoutes> | undefined;
  OutlookTab: undefined;
  CardsTab: undefined;
  MoreTab: NavigatorScreenParams<MoreRoutes> | undefined;
};

/** Every route here but `Tabs` covers the tab bar. */
export type CustomerRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  InstitutionSearch: undefined;
  ProviderSignIn: { institutionName: string; target: LinkTarget };
  AccountSelection: { institutionId: string; institutionName: string };
  ChangePasscode: undefined;
  SeriesDetail: { series: RecurringSeries };
  TransactionGroup: { title: string; rows: HistoryRow[] };
  Pairings: { pairings: Pairing[] };
  Transfer:
    | { fromAccountId: string; destinationId: string; amount: string }
    | undefined;
  Pay: undefined;
  /** Without `payee`, the form adds one. */
  PayeeForm: { kind: PayeeKind; payee?: Payee };
  Payment: { payeeId: string };
  Movements: undefined;
  /** `listedMovement` is shown until the server answers, and offline. */
  MovementDetail: Pick<Movement, 'type' | 'id'> & { listedMovement?: Movement };
  /** `accountId` preselects the account of a new alert. */
  Alerts: { accountId: string } | undefined;
  AlertForm: { alert?: BalanceAlert; accountId?: string };
  StatementViewer: { statement: Statement };
  AccountDetail: AccountsRoutes['AccountDetail'];
  Deposit: undefined;
  DepositHistory: undefined;
  DepositDetail: { depositId: string };
  RequestOutcome: { description: string; receipt: RequestReceipt | null };
  TransactionDetail: { row: HistoryRow };
  /** Only a photo that is attached to a transaction can be deleted. */
  PhotoViewer: {
    title: string;
    photoId: string;
    attachedTo?: TransactionReference;
  };
};

type AllRoutes = VisitorRoutes & CustomerRoutes & AccountsRoutes & MoreRoutes;

export type RouteProps<Name extends keyof AllRoutes> = NativeStackScreenProps<
  AllRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}

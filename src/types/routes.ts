import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LinkTarget } from '../../domain/callables/linking';

export type VisitorRoutes = {
  SignIn: undefined;
};

export type AccountsRoutes = {
  Accounts: undefined;
  InstitutionDetail: { institutionId: string };
};

export type MoreRoutes = {
  More: undefined;
  Preferences: undefined;
};

export type TabRoutes = {
  AccountsTab: NavigatorScreenParams<AccountsRoutes> | undefined;
  MoreTab: NavigatorScreenParams<MoreRoutes> | undefined;
};

/** Every route here but `Tabs` covers the tab bar. */
export type CustomerRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  InstitutionSearch: undefined;
  ProviderSignIn: { institutionName: string; target: LinkTarget };
  AccountSelection: { institutionId: string; institutionName: string };
  ChangePasscode: undefined;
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

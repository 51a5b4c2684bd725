import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { AccountDetailScreen } from '../screens/history/AccountDetailScreen';
import { TransactionSearchScreen } from '../screens/history/TransactionSearchScreen';
import { InstitutionDetailScreen } from '../screens/linking/InstitutionDetailScreen';
import { InboxScreen } from '../screens/notices/InboxScreen';
import type { AccountsRoutes } from '../types/routes';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<AccountsRoutes>();

export function AccountsNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Accounts" getComponent={() => AccountsScreen} />
      <Stack.Screen
        name="InstitutionDetail"
        getComponent={() => InstitutionDetailScreen}
      />
      <Stack.Screen
        name="AccountDetail"
        getComponent={() => AccountDetailScreen}
      />
      <Stack.Screen
        name="TransactionSearch"
        getComponent={() => TransactionSearchScreen}
      />
      <Stack.Screen name="Inbox" getComponent={() => InboxScreen} />
    </Stack.Navigator>
  );
}

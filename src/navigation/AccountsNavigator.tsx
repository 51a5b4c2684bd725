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
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen
        name="InstitutionDetail"
        component={InstitutionDetailScreen}
      />
      <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
      <Stack.Screen
        name="TransactionSearch"
        component={TransactionSearchScreen}
      />
      <Stack.Screen name="Inbox" component={InboxScreen} />
    </Stack.Navigator>
  );
}

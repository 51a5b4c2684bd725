import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AlertFormScreen } from '../screens/alerts/AlertFormScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { DepositDetailScreen } from '../screens/deposits/DepositDetailScreen';
import { DepositHistoryScreen } from '../screens/deposits/DepositHistoryScreen';
import { DepositScreen } from '../screens/deposits/DepositScreen';
import { AccountDetailScreen } from '../screens/history/AccountDetailScreen';
import { TransactionDetailScreen } from '../screens/history/TransactionDetailScreen';
import { AccountSelectionScreen } from '../screens/linking/AccountSelectionScreen';
import { InstitutionSearchScreen } from '../screens/linking/InstitutionSearchScreen';
import { ProviderSignInScreen } from '../screens/linking/ProviderSignInScreen';
import { PhotoViewerScreen } from '../screens/media/PhotoViewerScreen';
import { ChangePasscodeScreen } from '../screens/more/ChangePasscodeScreen';
import { MovementDetailScreen } from '../screens/movements/MovementDetailScreen';
import { MovementsScreen } from '../screens/movements/MovementsScreen';
import { PaymentScreen } from '../screens/movements/PaymentScreen';
import { RequestOutcomeScreen } from '../screens/movements/RequestOutcomeScreen';
import { TransferScreen } from '../screens/movements/TransferScreen';
import { PairingsScreen } from '../screens/outlook/PairingsScreen';
import { SeriesDetailScreen } from '../screens/outlook/SeriesDetailScreen';
import { TransactionGroupScreen } from '../screens/outlook/TransactionGroupScreen';
import { PayScreen } from '../screens/payees/PayScreen';
import { PayeeFormScreen } from '../screens/payees/PayeeFormScreen';
import { StatementViewerScreen } from '../screens/statements/StatementViewerScreen';
import type { CustomerRoutes } from '../types/routes';
import { MainTabs } from './MainTabs';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<CustomerRoutes>();

export function CustomerNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen
        name="InstitutionSearch"
        component={InstitutionSearchScreen}
      />
      <Stack.Screen name="ProviderSignIn" component={ProviderSignInScreen} />
      <Stack.Screen
        name="AccountSelection"
        component={AccountSelectionScreen}
      />
      <Stack.Screen name="ChangePasscode" component={ChangePasscodeScreen} />
      <Stack.Screen
        name="TransactionDetail"
        component={TransactionDetailScreen}
      />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="Transfer" component={TransferScreen} />
      <Stack.Screen name="Pay" component={PayScreen} />
      <Stack.Screen name="PayeeForm" component={PayeeFormScreen} />
      <Stack.Screen name="Payment" component={PaymentScreen} />
      <Stack.Screen name="Movements" component={MovementsScreen} />
      <Stack.Screen name="MovementDetail" component={MovementDetailScreen} />
      <Stack.Screen name="RequestOutcome" component={RequestOutcomeScreen} />
      <Stack.Screen name="Deposit" component={DepositScreen} />
      <Stack.Screen name="DepositHistory" component={DepositHistoryScreen} />
      <Stack.Screen name="DepositDetail" component={DepositDetailScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="AlertForm" component={AlertFormScreen} />
      <Stack.Screen name="StatementViewer" component={StatementViewerScreen} />
      <Stack.Screen name="SeriesDetail" component={SeriesDetailScreen} />
      <Stack.Screen
        name="TransactionGroup"
        component={TransactionGroupScreen}
      />
      <Stack.Screen name="Pairings" component={PairingsScreen} />
      {/* Also here, so that a notification can open it above any flow. */}
      <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
    </Stack.Navigator>
  );
}

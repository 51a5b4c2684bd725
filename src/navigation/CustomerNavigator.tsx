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
import { RequestOutcomeScreen } from '../screens/requests/RequestOutcomeScreen';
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

/** Metro inlines imports, so `getComponent` loads a screen on its first use. */
export function CustomerNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" getComponent={() => MainTabs} />
      <Stack.Screen
        name="InstitutionSearch"
        getComponent={() => InstitutionSearchScreen}
      />
      <Stack.Screen
        name="ProviderSignIn"
        getComponent={() => ProviderSignInScreen}
      />
      <Stack.Screen
        name="AccountSelection"
        getComponent={() => AccountSelectionScreen}
      />
      <Stack.Screen
        name="ChangePasscode"
        getComponent={() => ChangePasscodeScreen}
      />
      <Stack.Screen
        name="TransactionDetail"
        getComponent={() => TransactionDetailScreen}
      />
      <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
      <Stack.Screen name="Transfer" getComponent={() => TransferScreen} />
      <Stack.Screen name="Pay" getComponent={() => PayScreen} />
      <Stack.Screen name="PayeeForm" getComponent={() => PayeeFormScreen} />
      <Stack.Screen name="Payment" getComponent={() => PaymentScreen} />
      <Stack.Screen name="Movements" getComponent={() => MovementsScreen} />
      <Stack.Screen
        name="MovementDetail"
        getComponent={() => MovementDetailScreen}
      />
      <Stack.Screen
        name="RequestOutcome"
        getComponent={() => RequestOutcomeScreen}
      />
      <Stack.Screen name="Deposit" getComponent={() => DepositScreen} />
      <Stack.Screen
        name="DepositHistory"
        getComponent={() => DepositHistoryScreen}
      />
      <Stack.Screen
        name="DepositDetail"
        getComponent={() => DepositDetailScreen}
      />
      <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Stack.Screen name="AlertForm" getComponent={() => AlertFormScreen} />
      <Stack.Screen
        name="StatementViewer"
        getComponent={() => StatementViewerScreen}
      />
      <Stack.Screen
        name="SeriesDetail"
        getComponent={() => SeriesDetailScreen}
      />
      <Stack.Screen
        name="TransactionGroup"
        getComponent={() => TransactionGroupScreen}
      />
      <Stack.Screen name="Pairings" getComponent={() => PairingsScreen} />
      {/* Also here, so that a notification can open it above any flow. */}
      <Stack.Screen
        name="AccountDetail"
        getComponent={() => AccountDetailScreen}
      />
    </Stack.Navigator>
  );
}

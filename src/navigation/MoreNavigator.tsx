import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FinderScreen } from '../screens/finder/FinderScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PreferencesScreen } from '../screens/more/PreferencesScreen';
import { StatementsScreen } from '../screens/statements/StatementsScreen';
import type { MoreRoutes } from '../types/routes';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<MoreRoutes>();

export function MoreNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Preferences" component={PreferencesScreen} />
      <Stack.Screen name="Statements" component={StatementsScreen} />
      <Stack.Screen name="Finder" component={FinderScreen} />
    </Stack.Navigator>
  );
}

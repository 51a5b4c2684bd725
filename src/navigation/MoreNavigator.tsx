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
      <Stack.Screen name="More" getComponent={() => MoreScreen} />
      <Stack.Screen name="Preferences" getComponent={() => PreferencesScreen} />
      <Stack.Screen name="Statements" getComponent={() => StatementsScreen} />
      <Stack.Screen name="Finder" getComponent={() => FinderScreen} />
    </Stack.Navigator>
  );
}

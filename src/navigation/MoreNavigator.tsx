import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PreferencesScreen } from '../screens/more/PreferencesScreen';
import type { MoreRoutes } from '../types/routes';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<MoreRoutes>();

export function MoreNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Preferences" component={PreferencesScreen} />
    </Stack.Navigator>
  );
}

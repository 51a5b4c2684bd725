import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInScreen } from '../screens/session/SignInScreen';
import type { VisitorRoutes } from '../types/routes';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<VisitorRoutes>();

export function VisitorNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { FinderScreen } from '../screens/finder/FinderScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { createQueryClient } from '../store/queryClient';
import type { VisitorRoutes } from '../types/routes';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<VisitorRoutes>();

export function VisitorNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="Finder" getComponent={() => FinderScreen} />
      </Stack.Navigator>
    </QueryClientProvider>
  );
}

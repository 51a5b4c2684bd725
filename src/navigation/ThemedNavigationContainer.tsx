import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { usePalette } from '../hooks/useTheme';

/** Sets the color behind screens, which shows during transitions. */
export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const background = usePalette().page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}

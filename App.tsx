import { useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RenderErrorBoundary } from './src/components/common/FatalError';
import { ToastHost } from './src/components/common/ToastHost';
import { PrivacyCover } from './src/components/session/PrivacyCover';
import { SessionMonitor } from './src/components/session/SessionMonitor';
import { ThemeNameContext } from './src/hooks/useTheme';
import { SessionSwitch } from './src/navigation/SessionSwitch';
import type { Services } from './src/services';
import { addMediaStoreTimeout } from './src/services/mediaStoreTimeout';
import { ServicesContext } from './src/services/ServicesContext';
import { createClientStore } from './src/store';
import { startApp } from './src/store/thunks/startApp';

interface Props {
  services: Services;
}

/** The bank's MediaStore may never answer, and money flows wait for it. */
function addTimeouts({ mediaStore, ...services }: Services): Services {
  return {
    ...services,
    mediaStore: mediaStore && addMediaStoreTimeout(mediaStore),
  };
}

/** Starts reading the phone's storage while the first frame renders. */
function createStartedStore(services: Services) {
  const store = createClientStore(services);
  store.dispatch(startApp());
  return store;
}

export function App({ services: suppliedServices }: Props) {
  const [services] = useState(() => addTimeouts(suppliedServices));
  const [store] = useState(() => createStartedStore(services));
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemeNameContext value={themeName}>
              <StatusBar barStyle="light-content" />
              <SessionMonitor>
                <RenderErrorBoundary>
                  <SessionSwitch />
                </RenderErrorBoundary>
              </SessionMonitor>
              <ToastHost />
              <PrivacyCover />
            </ThemeNameContext>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

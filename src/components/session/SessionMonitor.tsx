import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceEvents } from '../../hooks/session/useDeviceEvents';
import {
  RecordActivityContext,
  useIdleTimeout,
} from '../../hooks/session/useIdleTimeout';
import { useSessionListener } from '../../hooks/session/useSessionListener';

/** Runs the listeners and timers that lock the app or end its session. */
export function SessionMonitor({ children }: PropsWithChildren) {
  useDeviceEvents();
  useSessionListener();
  const recordActivity = useIdleTimeout();

  function handleTouchCapture() {
    recordActivity();
    return false;
  }

  return (
    <View
      style={styles.container}
      onStartShouldSetResponderCapture={handleTouchCapture}
    >
      <RecordActivityContext value={recordActivity}>
        {children}
      </RecordActivityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's Back action while `onBack` is not null. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}

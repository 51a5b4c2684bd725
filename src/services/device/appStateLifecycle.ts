import { AppState } from 'react-native';
import type { AppLifecycle } from '../deviceServices';

export const appStateLifecycle: AppLifecycle = {
  watchVisibility(onChange) {
    const subscription = AppState.addEventListener('change', state =>
      onChange(
        state === 'active' || state === 'background' ? state : 'inactive',
      ),
    );
    return () => subscription.remove();
  },
};

import { useServices } from '../services/ServicesContext';
import { showErrorToast } from '../utils/toasts';

/** The action that every denied permission offers. */
export function useOpenSettingsAction() {
  const { externalApps } = useServices();
  return {
    label: 'Open Settings',
    onPress: () => externalApps.openSettings().catch(showErrorToast),
  };
}

import { bankConfig } from '../../domain/bankConfig';
import { useServices } from '../services/ServicesContext';
import { showErrorToast } from '../utils/toasts';

/** Returns a function that opens the dialer with `phoneNumber`. */
export function useOpenDialer(
  phoneNumber = bankConfig.supportPhone,
): () => void {
  const { externalApps } = useServices();
  return () => {
    externalApps
      .openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`)
      .catch(showErrorToast);
  };
}

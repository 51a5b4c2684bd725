import type { Network } from '../../../src/services/deviceServices';
import { getDeviceState, watchDeviceField } from '../deviceState';

export const network: Network = {
  isConnected: async () => !getDeviceState().isOffline,
  watchConnection: onChange =>
    watchDeviceField('isOffline', isOffline => onChange(!isOffline)),
};

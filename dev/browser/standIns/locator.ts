import type { Locator } from '../../../src/services/deviceServices';
import { requestPermission } from '../permissions';

const CENTRAL_BOSTON = { lat: 42.3601, lng: -71.0589 };

export const locator: Locator = {
  async getPosition() {
    return (await requestPermission('location')) ? CENTRAL_BOSTON : 'denied';
  },
};

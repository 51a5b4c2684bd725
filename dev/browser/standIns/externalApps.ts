import { buildAppleMapsUrl } from '../../../src/services/device/directionsUrl';
import type { ExternalApps } from '../../../src/services/deviceServices';
import { showSystemDialog } from '../systemDialog';

export const externalApps: ExternalApps = {
  async openUrl(url) {
    await showSystemDialog({
      title: 'Opens in another app',
      message: url,
      resultsByLabel: { Close: null },
    });
  },

  openDirections: destination =>
    externalApps.openUrl(buildAppleMapsUrl(destination)),

  async openSettings() {
    await showSystemDialog({
      title: 'Opens Settings',
      message: 'Change permissions in the Device panel.',
      resultsByLabel: { Close: null },
    });
  },
};

import type { AppLifecycle } from '../../../src/services/deviceServices';
import { watchDeviceField } from '../deviceState';

export const lifecycle: AppLifecycle = {
  watchVisibility: onChange => watchDeviceField('visibility', onChange),
};

import type { Backend } from './backend';
import type { DeviceServices } from './deviceServices';

/** Everything outside the app's JavaScript. An entry point supplies it. */
export interface Services extends DeviceServices {
  backend: Backend;
}

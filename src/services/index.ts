import type { Backend } from './backend';
import type { DeviceServices } from './deviceServices';
import type { MediaStore } from './mediaStore';

/** Everything outside the app's JavaScript. An entry point supplies it. */
export interface Services extends DeviceServices {
  backend: Backend;
  /** Null when the bank has supplied none; features that need it say so. */
  mediaStore: MediaStore | null;
}

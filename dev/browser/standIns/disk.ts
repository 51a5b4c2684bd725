import { getDeviceState } from '../deviceState';

export function assertFreeSpace(): void {
  if (getDeviceState().isDiskFull) {
    throw new Error('Write failed: deviceState.isDiskFull is true');
  }
}

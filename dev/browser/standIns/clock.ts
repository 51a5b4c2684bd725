import { systemClock } from '../../../src/services/device/systemClock';
import type { Clock } from '../../../src/services/deviceServices';
import { getDeviceState } from '../deviceState';

export const clock: Clock = {
  getEpochMs() {
    const { elapsedOffsetMs, wallClockOffsetMs } = getDeviceState();
    return systemClock.getEpochMs() + elapsedOffsetMs + wallClockOffsetMs;
  },
  getMonotonicMs: () =>
    systemClock.getMonotonicMs() + getDeviceState().elapsedOffsetMs,
};

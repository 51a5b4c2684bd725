import type {
  AppVisibility,
  BiometryType,
} from '../../src/services/deviceServices';
import type { Unsubscribe } from '../../src/types/subscription';
import type { PermissionName, PermissionState } from './permissionLabels';

export type ReadFault = 'pending' | 'rejected';

interface DeviceState {
  isOffline: boolean;
  isDiskFull: boolean;
  /** The outcome of reads from the server, while the device is online. */
  readFault: ReadFault | null;
  /** The collections and callables that `readFault` affects; null for all. */
  faultyReadNames: string[] | null;
  biometryType: BiometryType | null;
  /** True when a face or finger was enrolled after `Biometrics.enable`. */
  isEnrollmentChanged: boolean;
  permissions: Record<PermissionName, PermissionState>;
  visibility: AppVisibility;
  /** Simulated elapsed time. It moves the wall and monotonic clocks. */
  elapsedOffsetMs: number;
  /** A manual change of the time setting. It moves only the wall clock. */
  wallClockOffsetMs: number;
}

const STORAGE_KEY = 'preview.deviceState';

const DEFAULT_STATE: DeviceState = {
  isOffline: false,
  isDiskFull: false,
  readFault: null,
  faultyReadNames: null,
  // Tests run the production build and enroll biometrics when they need them.
  biometryType: import.meta.env.DEV ? 'faceId' : null,
  isEnrollmentChanged: false,
  permissions: {
    camera: import.meta.env.DEV ? 'prompt' : 'granted',
    location: 'prompt',
    notifications: 'prompt',
  },
  visibility: 'active',
  elapsedOffsetMs: 0,
  wallClockOffsetMs: 0,
};

const listeners = new Set<(previousState: DeviceState) => void>();

const storedState: Partial<DeviceState> = JSON.parse(
  localStorage.getItem(STORAGE_KEY) ?? '{}',
);

let state: DeviceState = {
  ...DEFAULT_STATE,
  ...storedState,
  permissions: { ...DEFAULT_STATE.permissions, ...storedState.permissions },
};

export function getDeviceState(): DeviceState {
  return state;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const previousState = state;
  state = { ...state, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  [...listeners].forEach(listener => listener(previousState));
}

export function watchDeviceState(
  onChange: (previousState: DeviceState) => void,
): Unsubscribe {
  listeners.add(onChange);
  return () => {
    listeners.delete(onChange);
  };
}

export function watchDeviceField<Field extends keyof DeviceState>(
  field: Field,
  onChange: (value: DeviceState[Field]) => void,
): Unsubscribe {
  return watchDeviceState(previousState => {
    if (state[field] !== previousState[field]) {
      onChange(state[field]);
    }
  });
}

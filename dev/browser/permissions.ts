import { getDeviceState, updateDeviceState } from './deviceState';
import {
  PERMISSION_LABELS,
  type PermissionName,
  type PermissionState,
} from './permissionLabels';
import { showSystemDialog } from './systemDialog';

export function setPermission(
  name: PermissionName,
  state: PermissionState,
): void {
  updateDeviceState({
    permissions: { ...getDeviceState().permissions, [name]: state },
  });
}

export function isPermissionGranted(name: PermissionName): boolean {
  return getDeviceState().permissions[name] === 'granted';
}

/** Prompts only once, as iOS does. Resolves to true if access is granted. */
export async function requestPermission(
  name: PermissionName,
): Promise<boolean> {
  if (getDeviceState().permissions[name] === 'prompt') {
    const state = await showSystemDialog<PermissionState>({
      title: `${PERMISSION_LABELS[name]} access`,
      message: 'Tributary is asking for your permission.',
      resultsByLabel: { Allow: 'granted', 'Don’t allow': 'denied' },
    });
    setPermission(name, state ?? 'denied');
  }
  return isPermissionGranted(name);
}

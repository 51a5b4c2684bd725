export const PERMISSION_LABELS = {
  camera: 'Camera',
  location: 'Location',
  notifications: 'Notifications',
};
export type PermissionName = keyof typeof PERMISSION_LABELS;

export const PERMISSION_STATE_LABELS = {
  prompt: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
};
export type PermissionState = keyof typeof PERMISSION_STATE_LABELS;

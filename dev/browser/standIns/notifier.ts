import { createTapEmitter } from '../../../src/services/device/notificationTaps';
import type { Notifier } from '../../../src/services/deviceServices';
import { isPermissionGranted, requestPermission } from '../permissions';
import {
  clearSystemNotifications,
  showSystemNotification,
} from '../systemNotifications';

const { emitTap, watchTaps } = createTapEmitter();

export const notifier: Notifier = {
  isAllowed: async () => isPermissionGranted('notifications'),
  requestAccess: () => requestPermission('notifications'),
  watchTaps,
  clearNotifications: async () => clearSystemNotifications(),

  async showNotification(notification) {
    if (isPermissionGranted('notifications')) {
      showSystemNotification({
        ...notification,
        onTap: () => emitTap(notification.id),
      });
    }
  },
};

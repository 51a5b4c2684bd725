import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import type { Notifier } from '../deviceServices';
import { createTapEmitter } from './notificationTaps';

const CHANNEL_ID = 'alerts';

// Android 7 has no channels and reads these from each notification.
const ANDROID_PRESENTATION = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  sound: 'default',
};

/** notifee parses notification text as HTML on Android only. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? escapeHtml(text).replace(/\n/g, '<br>')
    : text;
}

async function isAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

function registerTapHandlers(onTap: (notificationId: string) => void): void {
  // Android can report one tap as an event and as the initial notification.
  let lastNotificationId: string | undefined;

  function handleTap(notificationId: string | undefined) {
    if (notificationId && notificationId !== lastNotificationId) {
      lastNotificationId = notificationId;
      onTap(notificationId);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      // After a failure the app opens as it does from its icon.
      .then(initial => handleTap(initial?.notification.id), noop);
  }
}

/** Call this as the bundle loads: background events arrive before React mounts. */
export function createNotifeeNotifier(): Notifier {
  const { emitTap, watchTaps } = createTapEmitter();
  registerTapHandlers(emitTap);

  return {
    isAllowed,
    watchTaps,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),

    async requestAccess() {
      await notifee.requestPermission({ badge: false, carPlay: false });
      return isAllowed();
    },

    async showNotification({ id, title, body }) {
      await notifee.createChannel({
        ...ANDROID_PRESENTATION,
        id: CHANNEL_ID,
        name: 'Account alerts',
      });
      await notifee.displayNotification({
        id,
        title: encodeText(title),
        body: encodeText(body),
        android: {
          ...ANDROID_PRESENTATION,
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          showTimestamp: true,
          style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
        },
        ios: { sound: 'default' },
      });
    },
  };
}

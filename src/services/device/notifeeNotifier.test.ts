import { nativeNotifee } from './nativeModules.test.mocks';
import {
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';

const NOTIFICATION = { id: 'notice-1', title: 'Low balance', body: '$150.00' };
const MARKUP = '<b>Rent</b> & bills\nToday';
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: NOTIFICATION },
};

/** Loads fresh modules, because notifee reads the platform as it loads. */
function loadNotifier(platform) {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeNotifee;
  const notifee = require('@notifee/react-native').default;
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  return {
    notifier: require('./notifeeNotifier').createNotifeeNotifier(),
    emitForegroundEvent: event =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event),
    emitBackgroundEvent: event => onBackgroundEvent.mock.lastCall[0](event),
  };
}

function recordTaps(notifier) {
  const notificationIds = [];
  notifier.watchTaps(id => notificationIds.push(id));
  return notificationIds;
}

function setAuthorization(authorizationStatus) {
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });
}

const getDisplayedNotification = () =>
  nativeNotifee.displayNotification.mock.lastCall[0];

beforeEach(() => {
  nativeNotifee.createChannel.mockResolvedValue();
  nativeNotifee.displayNotification.mockResolvedValue();
  nativeNotifee.getInitialNotification.mockResolvedValue(null);
});

describe.each(['android', 'ios'])('on %s', platform => {
  test.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('maps a prompt that ends as %s to %s', async (status, expected) => {
    nativeNotifee.requestPermission.mockImplementation(async () => {
      setAuthorization(AuthorizationStatus[status]);
      return {};
    });

    expect(await loadNotifier(platform).notifier.requestAccess()).toBe(
      expected,
    );
  });

  test('reads the permission without prompting', async () => {
    setAuthorization(AuthorizationStatus.NOT_DETERMINED);

    await loadNotifier(platform).notifier.isAllowed();

    expect(nativeNotifee.requestPermission).not.toHaveBeenCalled();
  });

  test('displays the notification', async () => {
    await loadNotifier(platform).notifier.showNotification(NOTIFICATION);

    expect(getDisplayedNotification()).toMatchObject(NOTIFICATION);
  });

  test('rejects when the display fails', async () => {
    nativeNotifee.displayNotification.mockRejectedValue(new Error('Refused'));

    await expect(
      loadNotifier(platform).notifier.showNotification(NOTIFICATION),
    ).rejects.toThrow('Refused');
  });

  test('clears the displayed notifications', async () => {
    await loadNotifier(platform).notifier.clearNotifications();

    expect(nativeNotifee.cancelDisplayedNotifications).toHaveBeenCalled();
  });

  test('reports a tap in the foreground', () => {
    const { notifier, emitForegroundEvent } = loadNotifier(platform);
    const tappedIds = recordTaps(notifier);

    emitForegroundEvent(PRESS_EVENT);

    expect(tappedIds).toEqual(['notice-1']);
  });

  test('reports an earlier background tap to the first listener only', () => {
    const { notifier, emitBackgroundEvent } = loadNotifier(platform);

    emitBackgroundEvent(PRESS_EVENT);

    expect(recordTaps(notifier)).toEqual(['notice-1']);
    expect(recordTaps(notifier)).toEqual([]);
  });

  test('ignores a dismissal', () => {
    const { notifier, emitForegroundEvent } = loadNotifier(platform);
    const tappedIds = recordTaps(notifier);

    emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

    expect(tappedIds).toEqual([]);
  });

  test('stops reporting after unsubscribe', () => {
    const { notifier, emitForegroundEvent } = loadNotifier(platform);
    const onTap = jest.fn();
    const unsubscribe = notifier.watchTaps(onTap);

    unsubscribe();
    emitForegroundEvent(PRESS_EVENT);

    expect(onTap).not.toHaveBeenCalled();
  });
});

test.each([
  ['android', '&lt;b&gt;Rent&lt;/b&gt; &amp; bills<br>Today'],
  ['ios', MARKUP],
])('displays markup as text on %s', async (platform, expected) => {
  await loadNotifier(platform).notifier.showNotification({
    ...NOTIFICATION,
    title: MARKUP,
    body: MARKUP,
  });

  expect(getDisplayedNotification()).toMatchObject({
    title: expected,
    body: expected,
  });
});

describe('only on android', () => {
  test('escapes the expanded text', async () => {
    await loadNotifier('android').notifier.showNotification({
      ...NOTIFICATION,
      body: '<i>',
    });

    expect(getDisplayedNotification().android.style.text).toBe('&lt;i&gt;');
  });

  test('marks the notification private for the lock screen', async () => {
    await loadNotifier('android').notifier.showNotification(NOTIFICATION);

    expect(getDisplayedNotification().android.visibility).toBe(
      AndroidVisibility.PRIVATE,
    );
  });

  test('creates the channel that the notification uses', async () => {
    await loadNotifier('android').notifier.showNotification(NOTIFICATION);

    const [channel] = nativeNotifee.createChannel.mock.lastCall;
    expect(getDisplayedNotification().android.channelId).toBe(channel.id);
  });

  test('treats a blocked channel as not allowed', async () => {
    setAuthorization(AuthorizationStatus.AUTHORIZED);
    nativeNotifee.isChannelBlocked.mockResolvedValue(true);

    expect(await loadNotifier('android').notifier.isAllowed()).toBe(false);
  });

  test('reports the tap that launched the app', async () => {
    nativeNotifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    const { notifier } = loadNotifier('android');

    await jest.runAllTimersAsync();

    expect(recordTaps(notifier)).toEqual(['notice-1']);
  });

  test('reports the launching tap once when it is also an event', async () => {
    nativeNotifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    const { notifier, emitBackgroundEvent } = loadNotifier('android');
    const tappedIds = recordTaps(notifier);

    await jest.runAllTimersAsync();
    emitBackgroundEvent(PRESS_EVENT);

    expect(tappedIds).toEqual(['notice-1']);
  });
});

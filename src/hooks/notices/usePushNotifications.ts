import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';
import type { Notice } from '../../../domain/notices';
import { DAY_MS } from '../../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useClientStore } from '../../store';
import {
  useMarkNoticesMutation,
  useRecentNoticesQuery,
} from '../../store/queries/notices';
import { useRequestNotificationAccess } from '../../store/queries/notificationAccess';
import { useOutboxList } from '../../store/queries/outboxList';
import { usePreferencesQuery } from '../../store/queries/preferences';
import { selectIsContentVisible } from '../../store/slices/lock';
import { runInBackground } from '../../utils/errors';

const MAX_PUSH_AGE_MS = DAY_MS;
const MAX_SHOWN_ID_COUNT = 100;
// A notification stays visible after the app locks, so it holds no amounts.
const PRIVATE_BODY = 'Open Tributary to see the details.';

const noticeIdsSchema = z.array(z.string());

/** Shows each recent push notice once on this device. */
export function usePushNotifications(): void {
  const { clock, notifier } = useServices();
  const store = useClientStore();
  const notices = useRecentNoticesQuery().data;
  const isPushEnabled = usePreferencesQuery().data?.isPushEnabled;
  const { items: shownIds, updateItems: updateShownIds } = useOutboxList(
    'shownNoticeIds',
    noticeIdsSchema,
  );
  const markPushShown = useMarkNoticesMutation('isPushShown').mutate;
  const requestAccess = useRequestNotificationAccess();
  const attemptedIds = useRef(new Set<string>());

  const showNotice = useEffectEvent(async ({ id, title }: Notice) => {
    const isContentVisible = selectIsContentVisible(store.getState());
    // An alert made on another phone first needs the permission here.
    if (await (isContentVisible ? requestAccess() : notifier.isAllowed())) {
      await notifier.showNotification({
        id,
        title,
        body: PRIVATE_BODY,
      });
      markPushShown([id]);
      await updateShownIds(ids => [...ids, id].slice(-MAX_SHOWN_ID_COUNT));
    }
  });

  useEffect(() => {
    if (!notices || !shownIds || !isPushEnabled) {
      return;
    }
    for (const notice of notices) {
      const isDue =
        notice.channel === 'push' &&
        !notice.isSeen &&
        clock.getEpochMs() - notice.createdAt < MAX_PUSH_AGE_MS;
      if (
        isDue &&
        !shownIds.includes(notice.id) &&
        !attemptedIds.current.has(notice.id)
      ) {
        attemptedIds.current.add(notice.id);
        runInBackground('showNotice', showNotice(notice));
      }
    }
  }, [notices, shownIds, isPushEnabled, clock]);
}

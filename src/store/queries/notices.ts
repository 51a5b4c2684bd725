import { useMutation } from '@tanstack/react-query';
import { type Notice, noticeSchema } from '../../../domain/notices';
import { useServices } from '../../services/ServicesContext';
import type { Loadable } from '../../types/loadable';
import { useLiveQuery } from './liveQuery';

const RECENT_NOTICE_COUNT = 20;
const INBOX_NOTICE_COUNT = 100;

function getNoticesOptions(name: string, limit: number) {
  return {
    name,
    query: { collection: 'notices', orderByDescending: ['createdAt'], limit },
    schema: noticeSchema,
  };
}

/** Newest first. These load at start-up and are kept offline. */
export function useRecentNoticesQuery(): Loadable<Notice[]> {
  return useLiveQuery(getNoticesOptions('notices', RECENT_NOTICE_COUNT));
}

/** Newest first. Returns the recent notices until the older ones load. */
export function useInboxNoticesQuery(): Loadable<Notice[]> {
  const recent = useRecentNoticesQuery();
  const inbox = useLiveQuery({
    ...getNoticesOptions('inboxNotices', INBOX_NOTICE_COUNT),
    isEnabled: (recent.data?.length ?? 0) >= RECENT_NOTICE_COUNT,
    isCached: false,
  });
  return inbox.data ? inbox : recent;
}

export function useMarkNoticesMutation(field: 'isSeen' | 'isPushShown') {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (noticeIds: string[]) =>
      backend.runTransaction(async transaction =>
        noticeIds.forEach(id =>
          transaction.update('notices', id, { [field]: true }),
        ),
      ),
  });
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStoreSelector } from '../../store';
import {
  useMarkNoticesMutation,
  useInboxNoticesQuery,
} from '../../store/queries/notices';
import { selectIsContentVisible } from '../../store/slices/lock';
import { useIsOnline } from '../useIsOnline';

/** Marks notices as seen once shown, but highlights them until the inbox closes. */
export function useInbox() {
  const notices = useInboxNoticesQuery();
  const { mutate: markSeen } = useMarkNoticesMutation('isSeen');
  const [newNoticeIds, setNewNoticeIds] = useState<string[]>([]);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isContentVisible = useStoreSelector(selectIsContentVisible);

  useEffect(() => {
    const unseenIds =
      notices.data?.filter(notice => !notice.isSeen).map(notice => notice.id) ??
      [];
    if (isFocused && isContentVisible && isOnline && unseenIds.length > 0) {
      setNewNoticeIds(ids => [...ids, ...unseenIds]);
      markSeen(unseenIds);
    }
  }, [notices.data, isFocused, isContentVisible, isOnline, markSeen]);

  return { notices, newNoticeIds };
}

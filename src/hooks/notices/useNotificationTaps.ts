import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store';
import { useRecentNoticesQuery } from '../../store/queries/notices';
import { selectIsContentVisible } from '../../store/slices/lock';
import { useOpenNoticeTarget } from './useOpenNoticeTarget';

/** Opens a tapped notification's target, once the app is unlocked. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const isContentVisible = useStoreSelector(selectIsContentVisible);
  const [tappedId, setTappedId] = useState<string | null>(null);
  const target = useRecentNoticesQuery().data?.find(
    notice => notice.id === tappedId,
  )?.target;
  const openTarget = useEffectEvent(useOpenNoticeTarget());

  useEffect(() => notifier.watchTaps(setTappedId), [notifier]);

  useEffect(() => {
    if (isContentVisible && target) {
      setTappedId(null);
      openTarget(target);
    }
  }, [isContentVisible, target]);
}

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

export function OfflineReason() {
  return useIsOnline() ? null : (
    <Banner
      tone="warning"
      message="You’re offline. What you entered is kept; continue when you’re back online."
    />
  );
}

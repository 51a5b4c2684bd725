import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { useAlertsQuery } from '../../store/queries/alerts';
import { useNotificationAccessQuery } from '../../store/queries/notificationAccess';
import { Banner } from '../common/Banner';

export function NotificationAccessBanner() {
  const hasPushAlert = useAlertsQuery().data?.some(
    alert => alert.enabled && alert.channel === 'push',
  );
  const isAllowed = useNotificationAccessQuery().data;
  const openSettingsAction = useOpenSettingsAction();
  return hasPushAlert && isAllowed === false ? (
    <Banner
      tone="warning"
      message="Notifications are off for Tributary, so this phone can’t show push alerts."
      action={openSettingsAction}
    />
  ) : null;
}

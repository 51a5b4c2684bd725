import { useServices } from '../../services/ServicesContext';
import { useAlertsQuery } from '../../store/queries/alerts';
import {
  useNotificationAccessQuery,
  useRequestNotificationAccess,
} from '../../store/queries/notificationAccess';
import { showErrorToast } from '../../utils/toasts';
import { Banner } from '../common/Banner';

export function NotificationAccessBanner() {
  const { externalApps } = useServices();
  const hasPushAlert = useAlertsQuery().data?.some(
    alert => alert.enabled && alert.channel === 'push',
  );
  const access = useNotificationAccessQuery();
  const requestAccess = useRequestNotificationAccess();

  // iOS lists the switch in its settings only after the app has asked once.
  async function turnOnNotifications() {
    if (!(await requestAccess())) {
      await externalApps.openSettings();
    }
  }

  return hasPushAlert && access.data === false ? (
    <Banner
      tone="warning"
      message="Notifications are off for Tributary, so this phone can’t show push alerts."
      action={{
        label: 'Turn on',
        onPress: () => turnOnNotifications().catch(showErrorToast),
      }}
    />
  ) : null;
}

import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

export const NOTIFICATION_ACCESS_KEY = ['notificationAccess'];

/** Rechecks on each return to the app, such as from the phone's settings. */
export function useNotificationAccessQuery() {
  const { notifier } = useServices();
  return useQuery({
    queryKey: NOTIFICATION_ACCESS_KEY,
    queryFn: () => notifier.isAllowed(),
    networkMode: 'always',
  });
}

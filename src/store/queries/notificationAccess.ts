import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

const ACCESS_QUERY_KEY = ['notificationAccess'];

/** Rechecks on each return to the app, such as from the phone's settings. */
export function useNotificationAccessQuery() {
  const { notifier } = useServices();
  return useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => notifier.isAllowed(),
    networkMode: 'always',
  });
}

/** Concurrent requests share one prompt: on Android, notifee answers only the last. */
export function useRequestNotificationAccess(): () => Promise<boolean> {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const isAllowed = await queryClient.fetchQuery({
      queryKey: ['notificationAccessRequest'],
      queryFn: () => notifier.requestAccess(),
      networkMode: 'always',
    });
    queryClient.setQueryData(ACCESS_QUERY_KEY, isAllowed);
    return isAllowed;
  };
}

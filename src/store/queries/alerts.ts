import { useMutation } from '@tanstack/react-query';
import { alertSchema, type AlertSettings } from '../../../domain/alerts';
import { useServices } from '../../services/ServicesContext';
import { useLiveQuery } from './liveQuery';
import { useRequestNotificationAccess } from './notificationAccess';

const COLLECTION = 'alerts';

export function useAlertsQuery() {
  return useLiveQuery({
    name: COLLECTION,
    query: { collection: COLLECTION },
    schema: alertSchema,
  });
}

export function useSaveAlertMutation() {
  const { backend } = useServices();
  const requestNotificationAccess = useRequestNotificationAccess();
  return useMutation({
    // Names each field, so that the server's own fields are never written back.
    async mutationFn({
      id,
      userId,
      accountId,
      threshold,
      channel,
      enabled,
    }: AlertSettings) {
      if (enabled && channel === 'push') {
        await requestNotificationAccess();
      }
      const settings = { accountId, threshold, channel, enabled };
      await backend.runTransaction(async transaction => {
        if (await transaction.get(COLLECTION, id)) {
          transaction.update(COLLECTION, id, settings);
        } else {
          transaction.set(COLLECTION, id, { id, userId, ...settings });
        }
      });
    },
  });
}

export function useDeleteAlertMutation() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (alertId: string) =>
      backend.runTransaction(async transaction => {
        if (await transaction.get(COLLECTION, alertId)) {
          transaction.delete(COLLECTION, alertId);
        }
      }),
  });
}

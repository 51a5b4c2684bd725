import { useMutation } from '@tanstack/react-query';
import { alertSchema, type AlertSettings } from '../../../domain/alerts';
import { useServices } from '../../services/ServicesContext';
import { useLiveQuery } from './liveQuery';
import { NOTIFICATION_ACCESS_KEY } from './notificationAccess';

const COLLECTION = 'alerts';

export function useAlertsQuery() {
  return useLiveQuery({
    name: COLLECTION,
    query: { collection: COLLECTION },
    schema: alertSchema,
  });
}

export function useSaveAlertMutation() {
  const { backend, notifier } = useServices();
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
        await notifier.requestAccess();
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
    onSettled: (_result, _error, _settings, _context, { client }) =>
      client.invalidateQueries({ queryKey: NOTIFICATION_ACCESS_KEY }),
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

import { useEditSender } from '../../hooks/history/useEditSender';
import { useStartupOrphanCleanup } from '../../hooks/media/useOrphanCleanup';
import { useRequestRecovery } from '../../hooks/movements/useRequestRecovery';
import { useNotificationTaps } from '../../hooks/notices/useNotificationTaps';
import { usePushNotifications } from '../../hooks/notices/usePushNotifications';
import { useAnnotationsQuery } from '../../store/queries/annotations';
import { useBankDayQuery } from '../../store/queries/bankDay';
import { useCardsQuery } from '../../store/queries/cards';
import { useAllDigestsQuery } from '../../store/queries/digests';
import { useScheduledMovementsQuery } from '../../store/queries/movements';
import { usePayeesQuery } from '../../store/queries/payees';
import { usePhotosQuery } from '../../store/queries/photos';
import { useProfileQuery } from '../../store/queries/profile';

/** Work that lasts for the whole session, whichever screen is open. */
export function BackgroundTasks() {
  useEditSender();
  useRequestRecovery();
  usePushNotifications();
  useNotificationTaps();
  useStartupOrphanCleanup();

  // Open listeners make screens show at once and keep the offline cache full.
  useBankDayQuery();
  useProfileQuery();
  useAllDigestsQuery();
  useAnnotationsQuery();
  usePhotosQuery();
  usePayeesQuery();
  useCardsQuery();
  useScheduledMovementsQuery();

  return null;
}

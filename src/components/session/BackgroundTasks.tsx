import { useRefetchOnAccountRemoval } from '../../hooks/accounts/useRefetchOnAccountRemoval';
import { useEditSender } from '../../hooks/history/useEditSender';
import { useStartupOrphanCleanup } from '../../hooks/media/useOrphanCleanup';
import { useRequestRecovery } from '../../hooks/requests/useRequestRecovery';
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

// Separate components, so that an edit does not re-render every listener.
function EditSender() {
  useEditSender();
  return null;
}

function RecoveryAndNotifications() {
  useRequestRecovery();
  useStartupOrphanCleanup();
  usePushNotifications();
  useNotificationTaps();
  return null;
}

/** Open listeners make screens show at once and keep the offline cache full. */
function Listeners() {
  useBankDayQuery();
  useProfileQuery();
  useAllDigestsQuery();
  useAnnotationsQuery();
  usePhotosQuery();
  usePayeesQuery();
  useCardsQuery();
  useScheduledMovementsQuery();
  useRefetchOnAccountRemoval();
  return null;
}

/** Work that lasts for the whole session, whichever screen is open. */
export function BackgroundTasks() {
  return (
    <>
      <EditSender />
      <RecoveryAndNotifications />
      <Listeners />
    </>
  );
}

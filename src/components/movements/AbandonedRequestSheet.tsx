import {
  useRequestOutcomeQuery,
  useUnresolvedRequest,
} from '../../store/queries/requestKeys';
import { showErrorToast } from '../../utils/toasts';
import { ActionButton } from '../common/ActionButton';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { MovementDetails } from './MovementDetails';

/** Reports a request whose screen closed before its outcome was known. */
export function AbandonedRequestSheet() {
  const { abandonedRequest, removeRequest } = useUnresolvedRequest();
  const receipt = useRequestOutcomeQuery(abandonedRequest?.requestKey).data;
  if (!abandonedRequest || receipt === undefined) {
    return null;
  }

  const { requestKey, description } = abandonedRequest;
  const handleClose = () => removeRequest(requestKey).catch(showErrorToast);
  return (
    <BottomSheet
      title={`Your ${description} ${receipt ? 'reached the bank' : 'wasn’t sent'}`}
      onClose={handleClose}
    >
      {receipt ? (
        <MovementDetails movement={receipt} />
      ) : (
        <Banner
          tone="warning"
          message="The connection was lost before it reached the bank. No money moved, so you can enter it again."
        />
      )}
      <ActionButton label="Done" onPress={handleClose} />
    </BottomSheet>
  );
}

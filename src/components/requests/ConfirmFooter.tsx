import type { KeyedRequest } from '../../hooks/requests/useKeyedRequest';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type Action, ActionButton } from '../common/ActionButton';
import { Banner } from '../common/Banner';
import { OfflineReason } from '../common/OfflineReason';
import { ScreenFooter } from '../common/ScreenLayout';

interface Props extends Action {
  request: KeyedRequest;
}

const DOUBLE_TAP_WINDOW_MS = 400;

export function ConfirmFooter({ request, label, isDisabled, onPress }: Props) {
  const isOnline = useIsOnline();
  // This button replaces the form's, so a double tap there would confirm here.
  const hasDoubleTapWindowElapsed = useHasElapsed(DOUBLE_TAP_WINDOW_MS);
  return (
    <ScreenFooter>
      <Banner tone="error" message={request.errorMessage} />
      {request.isChecking ? (
        <Banner
          tone="neutral"
          message="We didn’t hear back from the bank about your last request. It won’t be sent twice. You can leave, and we’ll tell you as soon as we know."
        />
      ) : (
        <OfflineReason />
      )}
      <ActionButton
        label={request.isChecking ? 'Checking…' : label}
        isBusy={request.isSending || request.isChecking}
        isDisabled={isDisabled || !isOnline || !hasDoubleTapWindowElapsed}
        onPress={onPress}
      />
    </ScreenFooter>
  );
}

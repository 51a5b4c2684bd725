import {
  type Dismissal,
  getDismissedIds,
} from '../../../domain/outlook/dismissals';
import {
  useDismissalsQuery,
  useSetDismissedMutation,
} from '../../store/queries/dismissals';
import { showErrorToast } from '../../utils/toasts';
import { useIsOnline } from '../useIsOnline';

export function useDismissal(dismissal: Dismissal) {
  const dismissals = useDismissalsQuery().data ?? [];
  const mutation = useSetDismissedMutation(dismissal);
  const isDismissed = getDismissedIds(dismissals, dismissal.kind).has(
    dismissal.targetId,
  );
  return {
    isDismissed,
    buttonProps: {
      isBusy: mutation.isPending,
      isDisabled: !useIsOnline(),
      onPress: () => mutation.mutate(!isDismissed, { onError: showErrorToast }),
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStoreSelector } from '../../store';
import {
  useRequestOutcomeQuery,
  useUnresolvedRequest,
} from '../../store/queries/requestKeys';
import { selectIsContentVisible } from '../../store/slices/lock';
import { runInBackground } from '../../utils/errors';

/** Shows the outcome of a request whose screen closed before it was known. */
export function useRequestRecovery(): void {
  const navigation = useNavigation();
  const isContentVisible = useStoreSelector(selectIsContentVisible);
  const { abandonedRequest, removeRequest } = useUnresolvedRequest();
  const receipt = useRequestOutcomeQuery(abandonedRequest?.requestKey).data;
  const removeShownRequest = useEffectEvent(removeRequest);

  useEffect(() => {
    if (isContentVisible && abandonedRequest && receipt !== undefined) {
      navigation.navigate('RequestOutcome', {
        description: abandonedRequest.description,
        receipt,
      });
      runInBackground(
        'removeRequest',
        removeShownRequest(abandonedRequest.requestKey),
      );
    }
  }, [isContentVisible, abandonedRequest, receipt, navigation]);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { KeyedRequest } from './useKeyedRequest';

/**
 * Makes Back return to the form. Once the request may have reached the bank,
 * Back leaves the flow instead, so that the same order is not confirmed again.
 */
export function useReviewBack(
  request: KeyedRequest,
  onEdit: () => void,
): () => void {
  const navigation = useNavigation();
  usePreventRemove(!request.mayHaveReachedBank, () => {
    request.clearError();
    onEdit();
  });
  return navigation.goBack;
}

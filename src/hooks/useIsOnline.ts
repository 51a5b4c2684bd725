import { useStoreSelector } from '../store';
import { selectIsOnline } from '../store/slices/connection';

export function useIsOnline(): boolean {
  return useStoreSelector(selectIsOnline);
}

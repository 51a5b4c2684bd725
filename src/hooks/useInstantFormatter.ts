import { useServices } from '../services/ServicesContext';
import { useStoreSelector } from '../store';
import { selectIsForeground } from '../store/slices/lock';
import { formatInstant } from '../utils/formatInstant';

export function useInstantFormatter(): (epochMs: number) => string {
  const { clock } = useServices();
  // Re-renders on returning to the app, when "today" may have changed.
  useStoreSelector(selectIsForeground);
  return epochMs => formatInstant(epochMs, clock.getEpochMs());
}

import type { Loadable } from '../../types/loadable';
import { Banner } from '../common/Banner';
import { LoadingState } from '../common/LoadingState';

interface Props {
  fullHistory: Loadable<unknown>;
}

export function OlderHistoryStatus({ fullHistory }: Props) {
  if (fullHistory.isPaused) {
    return (
      <Banner
        tone="warning"
        message="Only recent transactions are available offline."
      />
    );
  }
  if (fullHistory.error) {
    return (
      <Banner
        tone="error"
        message="We couldn’t load older transactions."
        action={{ label: 'Try again', onPress: fullHistory.refetch }}
      />
    );
  }
  return <LoadingState message="Loading older transactions…" />;
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { isRefusal } from '../../../domain/refusals';
import type { Loadable } from '../../types/loadable';
import { getErrorMessage } from '../../utils/errors';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  source: Loadable<Data>;
  /** Completes "We couldn’t load …", such as "your accounts". */
  subject: string;
  children(data: Data): ReactNode;
}

/** Renders the data if there is any, else the loading, offline or error state. */
export function LoadableContent<Data>({
  source,
  subject,
  children,
}: Props<Data>) {
  if (source.data !== undefined) {
    return children(source.data);
  }
  if (source.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="You’re offline"
        message={`Connect to the internet to see ${subject}.`}
      />
    );
  }
  if (isRefusal(source.error, 'featureUnavailable')) {
    return (
      <EmptyState
        icon={Info}
        title="Not available"
        message={getErrorMessage(source.error)}
      />
    );
  }
  if (source.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title={`We couldn’t load ${subject}`}
        message={getErrorMessage(source.error)}
        action={{ label: 'Try again', onPress: source.refetch }}
      />
    );
  }
  return <LoadingState />;
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { logFailure } from '../../utils/errors';
import { Wordmark } from './BrandMark';
import { EmptyState } from './EmptyState';
import { ScreenHeader } from './ScreenHeader';
import { ScreenContent, ScreenLayout } from './ScreenLayout';

interface Props {
  message: string;
  onRetry(): void;
}

export function FatalError({ message, onRetry }: Props) {
  return (
    <ScreenLayout>
      <ScreenHeader title={<Wordmark />} />
      <ScreenContent>
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title="Something went wrong"
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScreenContent>
    </ScreenLayout>
  );
}

export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    logFailure('render', error);
  }

  render() {
    return this.state.hasError ? (
      <FatalError
        message="This screen couldn’t be shown. Your accounts aren’t affected."
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}

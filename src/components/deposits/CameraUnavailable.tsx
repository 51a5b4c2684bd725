import CameraOff from 'lucide-react-native/icons/camera-off';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenContent, ScreenFooter } from '../common/ScreenLayout';

interface Props {
  isDenied: boolean;
  onRetry(): void;
  onBack(): void;
}

export function CameraUnavailable({ isDenied, onRetry, onBack }: Props) {
  const openSettingsAction = useOpenSettingsAction();
  return (
    <>
      <ScreenHeader title="Deposit a check" onBack={onBack} />
      <ScreenContent>
        {isDenied ? (
          <EmptyState
            icon={CameraOff}
            title="Camera access is off"
            message="Tributary needs the camera to photograph the front and back of your check."
            action={openSettingsAction}
          />
        ) : (
          <EmptyState
            icon={CameraOff}
            tone="error"
            title="The camera didn’t start"
            message="Close any other app that is using it."
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <ActionButton variant="secondary" label="Try again" onPress={onRetry} />
      </ScreenFooter>
    </>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Signature from 'lucide-react-native/icons/signature';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { ScreenContent, ScreenFooter } from '../common/ScreenLayout';
import { StepHeader } from '../common/StepHeader';

interface Props {
  onContinue(): void;
  onCancel(): void;
}

export function EndorsementStep({ onContinue, onCancel }: Props) {
  const navigation = useNavigation();
  usePreventRemove(true, onCancel);
  return (
    <>
      <StepHeader
        title="Sign your check"
        step="form"
        onBack={navigation.goBack}
      />
      <ScreenContent>
        <EmptyState
          icon={Signature}
          title="The front looks good"
          message="Turn the check over, sign it, and write “For mobile deposit only” below your signature."
        />
      </ScreenContent>
      <ScreenFooter>
        <ActionButton label="Photograph the back" onPress={onContinue} />
      </ScreenFooter>
    </>
  );
}

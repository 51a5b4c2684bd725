import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { DepositForm } from '../../hooks/deposits/useDepositForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeCutOff } from '../../utils/depositText';
import { ActionButton } from '../common/ActionButton';
import { ActionRow } from '../common/ActionRow';
import { Banner } from '../common/Banner';
import { DiscardGuard } from '../common/DiscardGuard';
import { OfflineReason } from '../common/OfflineReason';
import { RowGroup } from '../common/RowGroup';
import { ScreenContent, ScreenFooter } from '../common/ScreenLayout';
import { StepHeader } from '../common/StepHeader';
import { DepositFields } from './DepositFields';

interface Props {
  form: DepositForm;
}

export function DepositFormStep({ form }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasPhoto = form.photos.front !== undefined;
  return (
    <>
      <StepHeader
        title="Deposit a check"
        step="form"
        onBack={navigation.goBack}
      />
      <ScreenContent>
        <DepositFields form={form} />
        <Banner tone="neutral" message={describeCutOff()} />
        <RowGroup>
          <ActionRow
            icon={Clock}
            title="Deposit history"
            onPress={() => navigation.navigate('DepositHistory')}
          />
        </RowGroup>
      </ScreenContent>
      <ScreenFooter>
        <OfflineReason />
        <ActionButton
          label={hasPhoto ? 'Continue' : 'Photograph the front'}
          isDisabled={form.isOverLimit || !isOnline}
          onPress={form.submitForm}
        />
      </ScreenFooter>
      <DiscardGuard hasUnsavedInput={form.dirty || hasPhoto} />
    </>
  );
}

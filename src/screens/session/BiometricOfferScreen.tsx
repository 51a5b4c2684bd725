import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ActionButton } from '../../components/common/ActionButton';
import { Wordmark } from '../../components/common/BrandMark';
import { EmptyState } from '../../components/common/EmptyState';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenFooter,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { BiometricSwitchRow } from '../../components/passcode/BiometricSwitchRow';
import { useBiometricSetting } from '../../hooks/passcode/useBiometricSetting';
import { useBiometryType } from '../../hooks/passcode/useBiometryType';
import { useStoreDispatch } from '../../store';
import { finishBiometricOffer } from '../../store/thunks/setup';

export function BiometricOfferScreen() {
  const dispatch = useStoreDispatch();
  const biometryType = useBiometryType();
  const { isEnabled } = useBiometricSetting();
  return (
    <ScreenLayout>
      <ScreenHeader title={<Wordmark />} />
      <ScreenContent>
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="Your passcode is set"
          message="You can also unlock Tributary without typing it. Your passcode always works too."
        />
        {biometryType && (
          <RowGroup footnote="Anyone whose face or fingerprint is saved on this phone will be able to unlock Tributary. You can change this in Settings.">
            <BiometricSwitchRow biometryType={biometryType} />
          </RowGroup>
        )}
      </ScreenContent>
      <ScreenFooter>
        <ActionButton
          variant={isEnabled ? 'primary' : 'secondary'}
          label={isEnabled ? 'Continue' : 'Not now'}
          onPress={() => dispatch(finishBiometricOffer())}
        />
      </ScreenFooter>
    </ScreenLayout>
  );
}

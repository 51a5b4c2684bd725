import { biometryDisplay } from '../../constants/biometry';
import { useBiometricSetting } from '../../hooks/passcode/useBiometricSetting';
import type { BiometryType } from '../../services/deviceServices';
import { SwitchRow } from '../common/SwitchRow';

interface Props {
  biometryType: BiometryType;
}

export function BiometricSwitchRow({ biometryType }: Props) {
  const { isEnabled, isSaving, setIsEnabled } = useBiometricSetting();
  const { name, icon } = biometryDisplay[biometryType];
  return (
    <SwitchRow
      icon={icon}
      title={`Unlock with ${name}`}
      isOn={isEnabled}
      isDisabled={isSaving}
      onChange={setIsEnabled}
    />
  );
}

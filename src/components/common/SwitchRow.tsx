import { Switch } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function LabeledSwitch({
  label,
  isOn,
  onChange,
  isDisabled,
}: SwitchProps & { label: string }) {
  const palette = usePalette();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={10}
      thumbColor={palette.onHighlight}
      trackColor={{ false: palette.fieldOutline, true: palette.highlight }}
      ios_backgroundColor={palette.fieldOutline}
    />
  );
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...contentProps
}: SwitchProps & RowContentProps) {
  return (
    <RowContent {...contentProps}>
      <LabeledSwitch
        label={contentProps.title}
        isOn={isOn}
        onChange={onChange}
        isDisabled={isDisabled}
      />
    </RowContent>
  );
}

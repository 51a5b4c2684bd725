import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet } from 'react-native';
import { toSpokenText } from '../../utils/detailText';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends FieldFrameProps {
  valueText: string | null | undefined;
  placeholder: string;
  icon?: LucideIcon;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...frameProps
}: Props) {
  const text = valueText ?? placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${toSpokenText(text)}`}
        onPress={handlePress}
        style={styles.control}
      >
        <AppText color={valueText ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </AppText>
        <Icon icon={icon} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 10,
    paddingVertical: 12,
  },
  value: { flex: 1 },
});

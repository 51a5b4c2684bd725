import { useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { RecordActivityContext } from '../../hooks/session/useIdleTimeout';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target with pressed feedback. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: Props) {
  const recordActivity = useContext(RecordActivityContext);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={event => {
        // A screen reader's activation produces no touch event.
        recordActivity();
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  type ColorRole,
  type TextVariant,
  textVariants,
} from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Uses fixed-width digits, so that amounts line up. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...textProps
}: Props) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        align && styles[align],
        isNumeric && styles.numeric,
        { color: palette[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
});

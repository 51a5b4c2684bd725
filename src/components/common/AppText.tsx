import mapValues from 'lodash/mapValues';
import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  type ColorRole,
  type TextVariant,
  textVariants,
} from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Uses fixed-width digits, so that amounts line up. */
  isNumeric?: boolean;
}

export const AppText = memo(function AppTextContent({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...textProps
}: Props) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        align && styles[align],
        isNumeric && styles.numeric,
        colorStyles[color],
        style,
      ]}
      {...textProps}
    />
  );
});

const useColorStyles = createStylesHook(palette =>
  mapValues(palette, color => ({ color })),
);

const styles = StyleSheet.create({
  ...textVariants,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
});

import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from '../common/Touchable';

interface Props extends PropsWithChildren {
  label: string;
  size: ViewStyle;
  onPress(): void;
}

export function PhotoThumbnail({ label, size, onPress, children }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.frame, size]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: cornerRadius.field,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}));

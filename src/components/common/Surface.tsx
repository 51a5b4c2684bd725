import { View, type ViewProps } from 'react-native';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

export function Surface({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...viewProps} />;
}

const useStyles = createStylesHook(palette => ({
  surface: {
    borderRadius: cornerRadius.card,
    backgroundColor: palette.card,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
}));

import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

interface Props {
  color?: ColorRole;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'primary', size = 'small' }: Props) {
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={palette[color]}
      size={size}
    />
  );
}

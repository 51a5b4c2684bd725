import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

interface Props {
  icon: LucideIcon;
  color: ColorRole;
  size?: number;
}

/** Decorative: the surrounding control carries the accessible name. */
export const Icon = memo(function IconContent({
  icon: Glyph,
  color,
  size = 20,
}: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} />
    </View>
  );
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, type Tone, tones } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

const ICON_SIZES = { row: 20, medium: 30, large: 38 };

export function IconTile({ icon, tone = 'neutral', size = 'row' }: Props) {
  const palette = usePalette();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[size],
        { backgroundColor: palette[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={ICON_SIZES[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  row: { width: 42, height: 42, borderRadius: cornerRadius.field },
  medium: { width: 64, height: 64, borderRadius: 32 },
  large: { width: 88, height: 88, borderRadius: 44 },
});

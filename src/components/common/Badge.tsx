import { StyleSheet, View } from 'react-native';
import { cornerRadius, type Tone, tones } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: Props) {
  const palette = usePalette();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      <AppText variant="smallLabel" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: cornerRadius.chip,
  },
});

import { View } from 'react-native';
import type { ColorRole } from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  spokenLabel: string;
  amountText: string;
  /** From 0 to 1. */
  fraction: number;
  color: ColorRole;
  onPress(): void;
}

export function AmountBar({
  label,
  spokenLabel,
  amountText,
  fraction,
  color,
  onPress,
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${spokenLabel}, ${amountText}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" isNumeric>
          {amountText}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.track,
            { width: `${fraction * 100}%`, backgroundColor: palette[color] },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: 11 },
  labels: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  track: { height: 8, borderRadius: 4, backgroundColor: palette.page },
}));

import { StyleSheet, View } from 'react-native';
import { toSpokenText } from '../../utils/detailText';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${toSpokenText(value)}`}
      style={styles.row}
    >
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="rowTitle" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});

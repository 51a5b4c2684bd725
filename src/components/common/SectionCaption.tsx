import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  trailingText?: string;
}

export function SectionCaption({ title, trailingText }: Props) {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="caption"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(trailingText) && (
        <AppText
          variant="caption"
          color="textMuted"
          align="right"
          isNumeric
          style={styles.trailing}
        >
          {trailingText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  title: { flex: 1 },
  trailing: { maxWidth: '55%' },
});

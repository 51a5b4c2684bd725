import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface Props {
  title: string;
  trailingText?: string;
}

export function SectionCaption({ title, trailingText }: Props) {
  const styles = useStyles();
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

const useStyles = createStylesHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
    // Contrast checkers would otherwise blend in the header's clipped circles.
    backgroundColor: palette.page,
  },
  title: { flex: 1 },
  trailing: { maxWidth: '62%' },
}));

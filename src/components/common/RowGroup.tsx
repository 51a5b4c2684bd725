import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { SectionCaption } from './SectionCaption';
import { Surface } from './Surface';

interface Props extends PropsWithChildren {
  title?: string;
  trailingText?: string;
  footnote?: string;
}

export function RowGroup({ title, trailingText, footnote, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <SectionCaption title={title} trailingText={trailingText} />
      )}
      <Surface>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </>
        ))}
      </Surface>
      {footnote !== undefined && (
        <AppText variant="detail" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  group: { gap: 8 },
  divider: { height: 1, marginLeft: 14, backgroundColor: palette.divider },
  footnote: { paddingHorizontal: 4 },
}));

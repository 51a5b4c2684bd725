import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** The layout shared by all grouped rows. `children` go at the row's end. */
export function RowContent({
  title,
  detail,
  icon,
  tone,
  children,
}: PropsWithChildren<RowContentProps>) {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 2 },
});

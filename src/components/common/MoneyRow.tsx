import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../constants/theme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { joinDetails, toSpokenText } from '../../utils/detailText';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  detail?: string;
  amount: string;
  amountColor?: ColorRole;
  amountDetail?: string;
  amountDetailColor?: ColorRole;
  /** Describes `children`, the badges and marks, to a screen reader. */
  marksLabel?: string;
  testID?: string;
  onPress(): void;
}

export function MoneyRow({
  icon,
  title,
  detail,
  amount,
  amountColor,
  amountDetail,
  amountDetailColor = 'textMuted',
  marksLabel,
  testID,
  onPress,
  children,
}: Props) {
  const { isNarrow } = useWindowSize();
  return (
    <Touchable
      testID={testID}
      aria-label={toSpokenText(
        joinDetails([title, amount, detail, amountDetail, marksLabel]),
      )}
      onPress={() => onPress()}
      style={styles.row}
    >
      {!isNarrow && <IconTile icon={icon} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.marks}>
          {Boolean(detail) && (
            <AppText
              variant="small"
              color="textMuted"
              numberOfLines={2}
              style={styles.detail}
            >
              {detail}
            </AppText>
          )}
          {children}
        </View>
      </View>
      <View style={styles.amounts}>
        <AppText
          variant="amount"
          color={amountColor}
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {amount}
        </AppText>
        {amountDetail !== undefined && (
          <AppText
            variant="small"
            color={amountDetailColor}
            isNumeric
            maxFontSizeMultiplier={1.3}
          >
            {amountDetail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 2 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
  },
  detail: { flexShrink: 1 },
  amounts: { alignItems: 'flex-end', gap: 2 },
});

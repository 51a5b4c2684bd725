import { View } from 'react-native';
import { formatMoney, type MinorUnits } from '../../../domain/money';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { AppText } from './AppText';

interface Props {
  caption: string;
  amount: MinorUnits;
}

export function SummaryBox({ caption, amount }: Props) {
  const styles = useStyles();
  const { isNarrow } = useWindowSize();
  return (
    <View accessible style={styles.box}>
      <AppText variant="detail" color="textSecondary" align="center">
        {caption}
      </AppText>
      <AppText
        variant={isNarrow ? 'largeTitle' : 'total'}
        color="primary"
        align="center"
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {formatMoney(amount)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  box: {
    padding: 16,
    borderRadius: cornerRadius.card,
    backgroundColor: palette.primarySurface,
  },
}));

import { View } from 'react-native';
import { formatMoney, type MinorUnits } from '../../../domain/money';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface Props {
  caption: string;
  amount: MinorUnits;
}

export function SummaryBox({ caption, amount }: Props) {
  const styles = useStyles();
  return (
    <View accessible style={styles.box}>
      <AppText variant="detail" color="textSecondary" align="center">
        {caption}
      </AppText>
      <AppText
        variant="total"
        color="primary"
        align="center"
        isNumeric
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

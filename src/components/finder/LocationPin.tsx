import { View } from 'react-native';
import type { BankLocation } from '../../../domain/locations';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  kind: BankLocation['kind'];
  rank: number;
}

export const PIN_SIZE = 26;

export function LocationPin({ kind, rank }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.pin, styles[kind]]}>
      <AppText
        variant="smallLabel"
        color={kind === 'branch' ? 'onPrimary' : 'onHighlight'}
        maxFontSizeMultiplier={1}
      >
        {rank}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.card,
  },
  branch: { borderRadius: 8, backgroundColor: palette.primary },
  atm: { borderRadius: PIN_SIZE / 2, backgroundColor: palette.highlight },
}));

import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';
import { type ColorRole, cornerRadius } from '../../constants/theme';
import { useMoneyActions } from '../../hooks/movements/useMoneyActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  placement: keyof typeof COLORS;
  onLink(): void;
}

const COLORS = {
  header: { icon: 'headerAccent', label: 'headerText' },
  page: { icon: 'accent', label: 'text' },
} satisfies Record<string, { icon: ColorRole; label: ColorRole }>;

export function QuickActions({ placement, onLink }: Props) {
  const styles = useStyles();
  const moneyActions = useMoneyActions();
  const isOnline = useIsOnline();
  const actions = [
    {
      icon: Link,
      label: 'Link account',
      isDisabled: !isOnline,
      onPress: onLink,
    },
    ...moneyActions,
  ];
  return (
    <View style={[styles.row, placement === 'header' && styles.headerRow]}>
      {actions.map(({ icon, label, isDisabled, onPress }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.tile, styles[placement]]}
        >
          <Icon icon={icon} color={COLORS[placement].icon} />
          <AppText
            variant="smallLabel"
            color={COLORS[placement].label}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  headerRow: { marginTop: 14 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 5,
    paddingVertical: 11,
    borderRadius: cornerRadius.button,
  },
  header: { flexBasis: 0, backgroundColor: palette.headerControl },
  page: { minWidth: 52, paddingHorizontal: 6, backgroundColor: palette.card },
}));

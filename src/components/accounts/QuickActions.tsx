import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { Action } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  actions: (Action & { icon: LucideIcon })[];
}

export function QuickActions({ actions }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, isDisabled, onPress }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.tile}
        >
          <Icon icon={icon} color="headerAccent" />
          <AppText
            variant="smallLabel"
            color="headerText"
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
  row: { flexDirection: 'row', gap: 8, marginTop: 14 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 5,
    paddingVertical: 11,
    borderRadius: cornerRadius.button,
    backgroundColor: palette.headerControl,
  },
}));

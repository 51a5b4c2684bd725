import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** Makes the chip a checkbox. */
  isChecked?: boolean;
  isRemovable?: boolean;
}

export function Chip({ label, onPress, icon, isChecked, isRemovable }: Props) {
  const styles = useStyles();
  const isHighlighted = isChecked || isRemovable;
  const color = isHighlighted ? 'highlightText' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={isRemovable ? `Remove ${label}` : label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        {icon && <Icon icon={icon} color={color} size={15} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {isRemovable && <Icon icon={X} color={color} size={15} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStylesHook(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: cornerRadius.chip,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  highlighted: {
    borderColor: palette.highlight,
    backgroundColor: palette.highlightSurface,
  },
  label: { flexShrink: 1 },
}));

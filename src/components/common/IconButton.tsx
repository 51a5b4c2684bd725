import type { LucideIcon } from 'lucide-react-native';
import { type ColorRole, cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { Action } from './ActionButton';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: LucideIcon;
  /** Without a color, the button is a translucent tile for dark headers. */
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  onPress,
  isBusy,
  isDisabled,
  color,
}: Props) {
  const styles = useStyles();
  const iconColor = color ?? 'headerText';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, !color && styles.tile]}
    >
      {isBusy ? (
        <Spinner color={iconColor} />
      ) : (
        <Icon icon={icon} color={iconColor} size={color ? 22 : 20} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    backgroundColor: palette.headerControl,
    borderRadius: cornerRadius.field,
  },
}));

import type { LucideIcon } from 'lucide-react-native';
import {
  type ColorRole,
  CONTROL_HEIGHT,
  cornerRadius,
  MIN_TOUCH_SIZE,
} from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

interface Props extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
}

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'errorSurface',
  text: 'highlightText',
  headerText: 'headerAccent',
} satisfies Record<string, ColorRole>;

export function ActionButton({
  label,
  onPress,
  isBusy,
  isDisabled,
  variant = 'primary',
  icon,
}: Props) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <AppText
        variant="button"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: cornerRadius.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.primary },
  secondary: {
    backgroundColor: palette.card,
    borderWidth: 1.5,
    borderColor: palette.primary,
  },
  destructive: { backgroundColor: palette.error },
  text: { minHeight: MIN_TOUCH_SIZE },
  headerText: { minHeight: MIN_TOUCH_SIZE },
}));

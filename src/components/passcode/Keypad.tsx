import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export interface IconKeyProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

interface Props {
  onDigit(digit: string): void;
  onDelete(): void;
  /** Fills the empty position to the left of 0. */
  extraKey?: IconKeyProps;
}

const DIGIT_ROWS = ['123', '456', '789'];

function IconKey({ icon, label, onPress }: IconKeyProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.key}>
      <Icon icon={icon} color="headerAccent" size={28} />
    </Touchable>
  );
}

export function Keypad({ onDigit, onDelete, extraKey }: Props) {
  const styles = useStyles();

  function renderDigit(digit: string) {
    return (
      <Touchable
        key={digit}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digit]}
      >
        <AppText
          variant="keypad"
          color="headerText"
          maxFontSizeMultiplier={1.3}
        >
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? <IconKey {...extraKey} /> : <View style={styles.key} />}
        {renderDigit('0')}
        <IconKey icon={Delete} label="Delete last digit" onPress={onDelete} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  keypad: {
    flexGrow: 2,
    width: '100%',
    maxWidth: 320,
    maxHeight: 300,
    gap: 10,
  },
  row: { flexGrow: 1, flexDirection: 'row', gap: 10 },
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digit: {
    borderRadius: cornerRadius.card,
    backgroundColor: palette.headerControl,
  },
}));

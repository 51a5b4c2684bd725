import { View } from 'react-native';
import { PASSCODE_LENGTH } from '../../../domain/passcode';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface Props {
  digitCount: number;
  hasError: boolean;
}

export function CodeBoxes({ digitCount, hasError }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PASSCODE_LENGTH} digits entered`}
      style={styles.row}
    >
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            index === digitCount && styles.current,
            hasError && styles.invalid,
          ]}
        >
          {index < digitCount && <View style={styles.dot} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: { flexDirection: 'row', gap: 12, marginTop: 10 },
  box: {
    width: 52,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: cornerRadius.field,
    borderColor: palette.headerOutline,
    backgroundColor: palette.headerControl,
  },
  current: { borderColor: palette.headerAccent },
  invalid: { borderColor: palette.headerError },
  dot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    backgroundColor: palette.headerText,
  },
}));

import { createNumberMask, formatWithMask } from 'react-native-mask-input';
import { parseAmount } from '../../../domain/parseAmount';
import { AppText } from './AppText';
import { type ControlledTextFieldProps, TextField } from './TextField';

const DOLLARS_MASK = createNumberMask({
  delimiter: ',',
  separator: '.',
  precision: 2,
});

// Where the locale's decimal separator is a comma, that keypad has no period.
const KEYBOARD_TYPE = (0.5).toLocaleString().includes('.')
  ? 'decimal-pad'
  : 'numbers-and-punctuation';

function formatIfValid(text: string): string {
  const parsed = parseAmount(text);
  return parsed.ok
    ? formatWithMask({
        text: String(parsed.amount).padStart(3, '0'),
        mask: DOLLARS_MASK,
      }).masked
    : text;
}

/** The mask applies on blur: while typing, it would turn "25" into 0.25. */
export function AmountField({ onBlur, ...props }: ControlledTextFieldProps) {
  return (
    <TextField
      keyboardType={KEYBOARD_TYPE}
      enterKeyHint="done"
      placeholder="0.00"
      leading={
        <AppText aria-hidden variant="amount" color="textMuted">
          $
        </AppText>
      }
      onBlur={event => {
        props.onChangeText(formatIfValid(props.value));
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

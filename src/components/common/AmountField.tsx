import { createNumberMask, formatWithMask } from 'react-native-mask-input';
import { parseAmount } from '../../../domain/parseAmount';
import { AppText } from './AppText';
import { type ControlledTextFieldProps, TextField } from './TextField';

const DOLLARS_MASK = createNumberMask({
  delimiter: ',',
  separator: '.',
  precision: 2,
});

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
      inputMode="decimal"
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

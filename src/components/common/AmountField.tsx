import { type KeyboardTypeOptions, Platform } from 'react-native';
import { createNumberMask, formatWithMask } from 'react-native-mask-input';
import {
  formatDecimal,
  getCurrencySymbol,
  getDecimalCount,
} from '../../../domain/money';
import { parseAmount } from '../../../domain/parseAmount';
import { AppText } from './AppText';
import { type ControlledTextFieldProps, TextField } from './TextField';

interface Props extends ControlledTextFieldProps {
  currency?: string;
}

/** The iOS decimal pad has no period where the locale's separator is a comma. */
function getKeyboardType(): KeyboardTypeOptions {
  return Platform.OS === 'ios' && !(0.5).toLocaleString().includes('.')
    ? 'numbers-and-punctuation'
    : 'decimal-pad';
}

/**
 * Uses an input mask, as `PhoneField` does. `formatMoney` would add a currency
 * symbol, which this field shows outside its text.
 */
function formatIfValid(text: string, currency: string): string {
  const parsed = parseAmount(text, currency);
  if (!parsed.ok) {
    return text;
  }
  const precision = getDecimalCount(currency);
  const mask = createNumberMask({ delimiter: ',', separator: '.', precision });
  return formatWithMask({ text: formatDecimal(parsed.amount, currency), mask })
    .masked;
}

/** The mask applies on blur: while typing, it would turn "25" into 0.25. */
export function AmountField({ currency = 'USD', onBlur, ...props }: Props) {
  return (
    <TextField
      keyboardType={getKeyboardType()}
      enterKeyHint="done"
      placeholder="0.00"
      leading={
        <AppText aria-hidden variant="amount" color="textMuted">
          {getCurrencySymbol(currency)}{' '}
        </AppText>
      }
      onBlur={event => {
        props.onChangeText(formatIfValid(props.value, currency));
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

import { type KeyboardTypeOptions, Platform } from 'react-native';
import { getCurrencySymbol } from '../../../domain/money';
import { parseAmount } from '../../../domain/parseAmount';
import { formatAmountInput } from '../../utils/amountInput';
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

function formatIfValid(text: string, currency: string): string {
  const parsed = parseAmount(text, currency);
  return parsed.ok ? formatAmountInput(parsed.amount, currency) : text;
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

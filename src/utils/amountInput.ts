import { createNumberMask, formatWithMask } from 'react-native-mask-input';
import {
  formatDecimal,
  getDecimalCount,
  type MinorUnits,
} from '../../domain/money';

/**
 * Formats as "1,234.50", with an input mask as for phone numbers. `formatMoney`
 * would add a currency symbol, which an amount field shows outside its text.
 */
export function formatAmountInput(
  amount: MinorUnits,
  currency: string,
): string {
  const precision = getDecimalCount(currency);
  const mask = createNumberMask({ delimiter: ',', separator: '.', precision });
  return formatWithMask({ text: formatDecimal(amount, currency), mask }).masked;
}

import type { MinorUnits } from '../../domain/money';
import { parseAmount } from '../../domain/parseAmount';

/** Throws an error whose message the panel shows. */
export function parseAmountField(text: string): MinorUnits {
  const result = parseAmount(text);
  if (!result.ok) {
    throw new Error(result.message);
  }
  return result.amount;
}

import { z } from 'zod';
import {
  getDecimalCount,
  type MinorUnits,
  minorUnitsSchema,
  toMinorUnits,
} from './money';

const MAX_DIGIT_COUNT = 11;
const THOUSANDS_GROUPS = /^[1-9]\d{0,2}(,\d{3})+$/;

type ParsedAmount =
  { ok: true; amount: MinorUnits } | { ok: false; message: string };

function rejectAmount(message: string): ParsedAmount {
  return { ok: false, message };
}

/** Parses a positive amount as typed or pasted. It never guesses. */
export function parseAmount(text: string, currency = 'USD'): ParsedAmount {
  const numberText = text.trim().replace(/^\$\s*/, '');
  if (numberText === '' || numberText === '.') {
    return rejectAmount('Enter an amount.');
  }
  if (/^[-−]/.test(numberText)) {
    return rejectAmount('An amount can’t be negative.');
  }
  if (!/^[\d,]*(\.\d*)?$/.test(numberText)) {
    return rejectAmount('Use only digits and a decimal point, like 25.50.');
  }
  const [groupedUnits = '', fraction = ''] = numberText.split('.');
  if (groupedUnits.includes(',') && !THOUSANDS_GROUPS.test(groupedUnits)) {
    return rejectAmount(
      'Use commas only for thousands and a period for cents, like 1,234.50.',
    );
  }
  const decimalCount = getDecimalCount(currency);
  if (fraction.length > decimalCount) {
    return rejectAmount(`Use at most ${decimalCount} decimal places.`);
  }
  const units = groupedUnits.replaceAll(',', '');
  if (units.length + decimalCount > MAX_DIGIT_COUNT) {
    return rejectAmount('That amount is too large.');
  }
  const amount = toMinorUnits(
    Number(units + fraction.padEnd(decimalCount, '0')),
  );
  return amount > 0
    ? { ok: true, amount }
    : rejectAmount('Enter an amount above $0.00.');
}

/** An amount in a customer's request: the range that `parseAmount` returns. */
export const customerAmountSchema = minorUnitsSchema
  .positive()
  .lt(10 ** MAX_DIGIT_COUNT);

/** A form's amount field. */
export function createAmountTextSchema(currency?: string) {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text, currency);
    if (parsed.ok) {
      return parsed.amount;
    }
    context.addIssue(parsed.message);
    return z.NEVER;
  });
}

export const amountTextSchema = createAmountTextSchema();

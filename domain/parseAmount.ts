import { z } from 'zod';
import { type MinorUnits, minorUnitsSchema, toMinorUnits } from './money';

const MAX_DOLLAR_DIGITS = 9;
const THOUSANDS_GROUPS = /^[1-9]\d{0,2}(,\d{3})+$/;

export type ParsedAmount =
  { ok: true; amount: MinorUnits } | { ok: false; message: string };

function rejectAmount(message: string): ParsedAmount {
  return { ok: false, message };
}

/** Parses a positive dollar amount as typed or pasted. It never guesses. */
export function parseAmount(text: string): ParsedAmount {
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
  const [groupedDollars = '', cents = ''] = numberText.split('.');
  if (groupedDollars.includes(',') && !THOUSANDS_GROUPS.test(groupedDollars)) {
    return rejectAmount(
      'Use commas only for thousands and a period for cents, like 1,234.50.',
    );
  }
  if (cents.length > 2) {
    return rejectAmount('Use at most two decimal places.');
  }
  const dollars = groupedDollars.replaceAll(',', '');
  if (dollars.length > MAX_DOLLAR_DIGITS) {
    return rejectAmount('That amount is too large.');
  }
  const amount = toMinorUnits(Number(dollars + cents.padEnd(2, '0')));
  return amount > 0
    ? { ok: true, amount }
    : rejectAmount('Enter an amount above $0.00.');
}

/** An amount in a customer's request: the range that `parseAmount` returns. */
export const customerAmountSchema = minorUnitsSchema
  .positive()
  .lt(10 ** (MAX_DOLLAR_DIGITS + 2));

/** A form's amount field. */
export const amountTextSchema = z.string().transform((text, context) => {
  const parsed = parseAmount(text);
  if (parsed.ok) {
    return parsed.amount;
  }
  context.addIssue(parsed.message);
  return z.NEVER;
});

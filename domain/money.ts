import { z } from 'zod';

/** An integer count of a currency's minor unit. Negative is money out or debt. */
export const minorUnitsSchema = z.int().brand<'MinorUnits'>();
export type MinorUnits = z.infer<typeof minorUnitsSchema>;

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

// ISO 4217 currencies whose minor unit is not one hundredth.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set(
  'BHD IQD JOD KWD LYD OMR TND'.split(' '),
);
const CURRENCY_SYMBOLS: Record<string, string> = {
  USD: '$',
  CAD: 'CA$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
};

export function toMinorUnits(value: number): MinorUnits {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`value must be a safe integer, received ${value}`);
  }
  // Adding 0 normalizes -0, which Firestore would store as a double.
  return (value + 0) as MinorUnits;
}

export function sumAmounts(amounts: readonly MinorUnits[]): MinorUnits {
  return toMinorUnits(amounts.reduce((sum, amount) => sum + amount, 0));
}

export function negateAmount(amount: MinorUnits): MinorUnits {
  return toMinorUnits(-amount);
}

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
}

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

/** Formats as "-1234.50". Works on digits, so no float is ever rounded. */
export function formatDecimal(amount: MinorUnits, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  const digits = String(Math.abs(amount)).padStart(decimalCount + 1, '0');
  const pointIndex = digits.length - decimalCount;
  const fraction = decimalCount > 0 ? `.${digits.slice(pointIndex)}` : '';
  return `${amount < 0 ? '-' : ''}${digits.slice(0, pointIndex)}${fraction}`;
}

/** Formats as "−$1,234.50". `currency` defaults to the bank's own. */
export function formatMoney(amount: MinorUnits, currency = 'USD'): string {
  const groupedDigits = formatDecimal(
    toMinorUnits(Math.abs(amount)),
    currency,
  ).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${amount < 0 ? '−' : ''}${getCurrencySymbol(currency)}${groupedDigits}`;
}

/** Marks money in with a plus sign. */
export function formatSignedMoney(
  amount: MinorUnits,
  currency?: string,
): string {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount, currency)}`;
}

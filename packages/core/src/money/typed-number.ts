import type { Locale } from '../locale.ts';
import { SEPARATORS } from './format.ts';

export type TypedNumber =
  { ok: true; decimal: string } | { ok: false; error: 'required' | 'not_a_number' | 'too_many_decimals' };

const CURRENCY_PREFIX = /^(?:r?\$|brl)\s*/i;

/** Whole digits, perhaps in groups of three under one separator, then perhaps a fraction after another. */
const GROUPED = /^([1-9]\d{0,2}(?:([.,\s])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;

/** Reads `45,50`, `45.50`, `1.250,5` or `R$ 10,50` into the API's decimal string, with no float on the way. */
export function readTypedNumber(typed: string, locale: Locale, maxDecimals: number): TypedNumber {
  if (typed.trim() === '') return { ok: false, error: 'required' };
  const parts = splitDigits(typed.trim().replace(CURRENCY_PREFIX, ''), locale);
  if (!parts || parts.whole + parts.fraction === '') return { ok: false, error: 'not_a_number' };
  if (parts.fraction.length > maxDecimals) return { ok: false, error: 'too_many_decimals' };

  const whole = parts.whole.replace(/^0+/, '') || '0';
  return { ok: true, decimal: parts.fraction === '' ? whole : `${whole}.${parts.fraction}` };
}

/** The text to put in a field so that saving it untouched changes nothing. */
export function writeTypedNumber(decimal: string, locale: Locale): string {
  return decimal.replace('.', SEPARATORS[locale].decimal);
}

function splitDigits(text: string, locale: Locale): { whole: string; fraction: string } | null {
  const grouped = GROUPED.exec(text);
  const ungrouped = UNGROUPED.exec(text);
  // Only `1.250` and `1,250` can be read both ways, and the locale settles them.
  if (grouped && (!ungrouped || grouped[2] === SEPARATORS[locale].group)) {
    return { whole: (grouped[1] ?? '').replace(/\D/g, ''), fraction: grouped[3] ?? '' };
  }
  return ungrouped && { whole: ungrouped[1] ?? '', fraction: ungrouped[2] ?? '' };
}

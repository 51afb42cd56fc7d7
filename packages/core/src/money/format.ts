import type { Locale, Localized } from '../locale.ts';
import type { Currency } from './money.ts';
import { type Unit, unitOf } from './units.ts';

export const SEPARATORS: Localized<{ decimal: string; group: string }> = {
  en: { decimal: '.', group: ',' },
  pt: { decimal: ',', group: '.' },
};

export const CURRENCY_SYMBOLS: Record<Currency, string> = { BRL: 'R$' };

const NO_BREAK_SPACE = '\u00a0';

const UNIT_NAMES: Localized<Record<Unit['kind'], [one: string, many: string]>> = {
  en: { kg: ['kg', 'kg'], t: ['t', 't'], box: ['box', 'boxes'], sack: ['sack', 'sacks'] },
  pt: { kg: ['kg', 'kg'], t: ['t', 't'], box: ['caixa', 'caixas'], sack: ['saco', 'sacos'] },
};
const OF: Localized = { en: 'of', pt: 'de' };

/** Works on the digits of a decimal string, since `Intl` on phones takes only floats. */
export function formatDecimal(decimal: string, locale: Locale): string {
  const [whole = '', fraction] = decimal.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[locale].group);
  return fraction === undefined ? grouped : `${grouped}${SEPARATORS[locale].decimal}${fraction}`;
}

export function formatMoney(amount: string, currency: Currency, locale: Locale): string {
  return `${CURRENCY_SYMBOLS[currency]}${locale === 'pt' ? NO_BREAK_SPACE : ''}${formatDecimal(amount, locale)}`;
}

/** `box`, as in "R$ 45.50 / box". */
export function formatUnitKind(unitId: string, locale: Locale): string {
  return UNIT_NAMES[locale][unitOf(unitId).kind][0];
}

/** `box of 20 kg`, or `kg`. */
export function formatUnit(unitId: string, locale: Locale, count: 'one' | 'many' = 'one'): string {
  const unit = unitOf(unitId);
  const name = UNIT_NAMES[locale][unit.kind][count === 'one' ? 0 : 1];
  return unit.isPack ? `${name} ${OF[locale]} ${unit.grams / 1000}${NO_BREAK_SPACE}kg` : name;
}

/** `80 boxes of 20 kg`. */
export function formatQuantity(quantity: string, unitId: string, locale: Locale): string {
  return `${formatDecimal(quantity, locale)} ${formatUnit(unitId, locale, quantity === '1' ? 'one' : 'many')}`;
}

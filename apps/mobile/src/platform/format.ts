import {
  type Currency,
  DAY_MS,
  formatDecimal,
  formatMoney,
  formatQuantity,
  formatUnitKind,
  HOUR_MS,
  LANGUAGE_TAGS,
  type Locale,
  MINUTE_MS,
  SECOND_MS,
} from '@horti/core';
import { useMemo } from 'react';
import { useLocale } from './i18n.ts';

export interface Format {
  locale: Locale;
  money(amount: string, currency: Currency): string;
  /** `R$ 45,50 / caixa`. */
  unitPrice(amount: string, currency: Currency, unit: string): string;
  quantity(quantity: string, unit: string): string;
  /** For measurements, never for money. */
  number(value: number): string;
  percent(value: number): string;
  date(timestamp: string): string;
  dateTime(timestamp: string): string;
  /** `2 d 4 h`, `3 h 20 min`, and in the last hour `12:05`. */
  duration(ms: number): string;
}

/** Figures in the user's language, and times in the device's zone. */
export function useFormat(): Format {
  const locale = useLocale();
  return useMemo(() => formatFor(locale), [locale]);
}

function formatFor(locale: Locale): Format {
  const number = (value: number): string => formatDecimal(String(Math.round(value * 100) / 100), locale);
  const moment = (timestamp: string, options: Intl.DateTimeFormatOptions): string =>
    new Date(timestamp).toLocaleString(LANGUAGE_TAGS[locale], { day: 'numeric', month: 'short', ...options });
  return {
    locale,
    money: (amount, currency) => formatMoney(amount, currency, locale),
    unitPrice: (amount, currency, unit) => `${formatMoney(amount, currency, locale)} / ${formatUnitKind(unit, locale)}`,
    quantity: (quantity, unit) => formatQuantity(quantity, unit, locale),
    number,
    percent: (value) => `${number(value)}%`,
    date: (timestamp) => moment(timestamp, { year: 'numeric' }),
    dateTime: (timestamp) => moment(timestamp, { hour: '2-digit', minute: '2-digit' }),
    duration,
  };
}

function duration(ms: number): string {
  const whole = (unitMs: number, withinMs = Number.POSITIVE_INFINITY): number =>
    Math.floor((Math.max(ms, 0) % withinMs) / unitMs);
  if (ms >= DAY_MS) return `${whole(DAY_MS)} d ${whole(HOUR_MS, DAY_MS)} h`;
  if (ms >= HOUR_MS) return `${whole(HOUR_MS)} h ${whole(MINUTE_MS, HOUR_MS)} min`;
  return `${whole(MINUTE_MS)}:${String(whole(SECOND_MS, MINUTE_MS)).padStart(2, '0')}`;
}

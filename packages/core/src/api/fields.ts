import { z } from 'zod';
import {
  fromCents,
  fromThousandths,
  MONEY_DECIMALS,
  QUANTITY_DECIMALS,
  toCents,
  toThousandths,
} from '../money/decimal.ts';
import { CURRENCIES } from '../money/money.ts';
import { UNIT_PATTERN } from '../money/units.ts';
import type { FieldError } from './field-errors.ts';

const MAX_WHOLE_DIGITS = 7;
export const MAX_PAGE_SIZE = 50;
const DEFAULT_PAGE_SIZE = 24;

/** Options that make a failed check report one of our codes, and stop later checks from reading the bad value. */
export function failsWith(error: FieldError): { error: FieldError; abort: true } {
  return { error, abort: true };
}

/** Lower case, as the database writes it, so that ids can be compared as text. */
export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const slug = z.string().regex(/^[a-z][a-z0-9_]{0,39}$/, failsWith('unknown_choice'));
export const currency = z.enum(CURRENCIES);
export const unitId = z.string().regex(UNIT_PATTERN, failsWith('unknown_choice'));
export const done = z.object({});

/** In answers: `'45.50'`, `'80'`. */
export const decimal = z.string().meta({ description: 'A decimal number as a string, with a point.' });
export const timestamp = z.string().meta({ format: 'date-time' });

export const priceInput = amountInput(MAX_WHOLE_DIGITS);
export const quantityInput = positiveDecimal(MAX_WHOLE_DIGITS, QUANTITY_DECIMALS).transform((text) =>
  fromThousandths(toThousandths(text)),
);

export const timestampInput = z.iso
  .datetime({ offset: true, ...failsWith('not_a_date') })
  .regex(/^20/, failsWith('not_a_date'));

/** One line of a user's text. PostgreSQL cannot store NUL, and JSON contracts cannot hold half a surrogate pair. */
export function line(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), failsWith('bad_characters'));
}

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional()
    .meta({ description: "The previous page's `nextCursor`." }),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function listOf<T extends z.ZodType>(item: T): z.ZodObject<{ items: z.ZodArray<T> }> {
  return z.object({ items: z.array(item) });
}

export function amountInput(wholeDigits: number): z.ZodType<string, string> {
  return positiveDecimal(wholeDigits, MONEY_DECIMALS).transform((text) => fromCents(toCents(text)));
}

function positiveDecimal(wholeDigits: number, decimals: number): z.ZodString {
  return z
    .string({ error: (issue): FieldError => (issue.input === undefined ? 'required' : 'not_a_decimal_string') })
    .regex(/^\d+(\.\d+)?$/, failsWith('not_a_decimal_string'))
    .refine((text) => (text.split('.')[1] ?? '').length <= decimals, failsWith('too_many_decimals'))
    .refine((text) => (text.split('.')[0] ?? '').length <= wholeDigits, failsWith('too_large'))
    .refine((text) => /[1-9]/.test(text), failsWith('not_positive'))
    .meta({ description: `A positive decimal as a string, with a point and at most ${decimals} decimals.` });
}

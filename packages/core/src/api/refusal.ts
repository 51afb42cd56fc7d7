import { z } from 'zod';
import type { Locale } from '../locale.ts';
import { describeFieldError, type FieldError, type FieldErrors } from './field-errors.ts';
import { REFUSALS, type RefusalText } from './refusal-messages.ts';

export type RefusalCode = keyof typeof REFUSALS;

type FiguresOf<C extends RefusalCode> = (typeof REFUSALS)[C] extends RefusalText<infer Figures> ? Figures : never;

/** A "no" is a value with a stable code and the figures that its message needs. Throwing is for faults. */
export type Refusal<C extends RefusalCode = RefusalCode> = {
  [Code in C]: { ok: false; code: Code } & FiguresOf<Code>;
}[C];

export function refuse<C extends RefusalCode>(
  code: C,
  ...[figures]: keyof FiguresOf<C> extends never ? [] : [FiguresOf<C>]
): Refusal<C> {
  return Object.assign({ ok: false as const, code }, figures) as Refusal<C>;
}

export function refuseField(field: string, error: FieldError): Refusal<'invalid_input'> {
  return refuse('invalid_input', { fields: { [field]: error } });
}

export function isRefusal(answer: unknown): answer is Refusal {
  return typeof answer === 'object' && answer !== null && 'ok' in answer && answer.ok === false;
}

export function describeRefusal(refusal: Refusal, locale: Locale): string {
  return (REFUSALS[refusal.code] as RefusalText<object>).text[locale](refusal);
}

/** RFC 9457. The refusal's figures stand beside these members. */
export const problemSchema = z
  .looseObject({
    status: z.number(),
    code: z.enum(Object.keys(REFUSALS) as [RefusalCode, ...RefusalCode[]]),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), code: z.string(), detail: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });
export type Problem = z.output<typeof problemSchema>;

export function toProblem(refusal: Refusal, locale: Locale): Problem {
  const { ok: _ok, fields, ...figures } = refusal as Refusal & { fields?: FieldErrors };
  const errors =
    fields &&
    Object.entries(fields).map(([field, code]) => ({ field, code, detail: describeFieldError(code, locale) }));
  return { status: REFUSALS[refusal.code].status, ...figures, detail: describeRefusal(refusal, locale), errors };
}

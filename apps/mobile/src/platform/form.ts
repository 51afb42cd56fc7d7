import {
  type FieldErrors,
  type Locale,
  MONEY_DECIMALS,
  priceInput,
  QUANTITY_DECIMALS,
  quantityInput,
  type RefusalCode,
  readTypedNumber,
  refuse,
} from '@horti/core';
import { type DeepKeys, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { ApiFailure, describeFailure, failureOf, problemOf } from './failure.ts';
import { useLocale } from './i18n.ts';

export type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldErrors };

/** What an input needs from its form. */
export interface FieldBinding<T> {
  value: T;
  onChange(value: T): void;
  error?: string;
  /** Set on the first field in error, and different after each attempt, so that the field scrolls into view. */
  revealKey?: number;
}

export interface Form<Values> {
  values: Values;
  field<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]>;
  /** Sets several fields at once. */
  fill(values: Partial<Values>): void;
  submit(): void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** A failure that belongs to no field. */
  failure: string | undefined;
}

interface FormOptions<Values, Body> {
  /** In the order of the screen, and named as in the request, so that the server's errors find their fields. */
  defaults: Values;
  read(values: Values, locale: Locale): Checked<Body>;
  send(body: Body): Promise<unknown> | undefined;
  /** Refusals that are about one field. */
  refusalFields?: Partial<Record<RefusalCode, keyof Values & string>>;
  /** Replaces the usual words for an exchange that does not answer. */
  unreachable?: string;
}

interface Errors {
  fields: Record<string, string | undefined>;
  failure?: string;
  first?: string;
  attempt: number;
}

/** A form whose own checks and the server's refusals land at the same fields, and which keeps what was typed. */
export function useCheckedForm<Values extends object, Body>(options: FormOptions<Values, Body>): Form<Values> {
  const locale = useLocale();
  const [defaultValues] = useState(options.defaults);
  const [errors, setErrors] = useState<Errors>({ fields: {}, attempt: 0 });

  const form = useForm({
    defaultValues,
    onSubmit: async ({ value }) => {
      setErrors(({ attempt }) => ({ fields: {}, attempt }));
      try {
        const body = options.read(value, locale);
        if (!body.ok) throw failureOf(refuse('invalid_input', { fields: body.fields }));
        await options.send(body.value);
      } catch (error) {
        setErrors(({ attempt }) => ({ ...placeErrors(error, options, locale), attempt: attempt + 1 }));
      }
    },
  });
  const { values, isSubmitting, isDefaultValue } = useStore(form.store, (state) => state);

  const set = (name: string, value: unknown): void => {
    form.setFieldValue(name as DeepKeys<Values>, value as never);
    setErrors((shown) => ({ ...shown, fields: { ...shown.fields, [name]: undefined } }));
  };

  return {
    values,
    fill: (changes) => {
      for (const [name, value] of Object.entries(changes)) set(name, value);
    },
    isSubmitting,
    isDirty: !isDefaultValue,
    failure: errors.failure,
    submit: () => {
      if (!form.state.isSubmitting) void form.handleSubmit();
    },
    field: (name) => ({
      value: values[name],
      error: errors.fields[name],
      revealKey: errors.first === name ? errors.attempt : undefined,
      onChange: (value) => set(name, value),
    }),
  };
}

function placeErrors<Values extends object>(
  error: unknown,
  { defaults, refusalFields, unreachable }: Omit<FormOptions<Values, unknown>, 'read' | 'send'>,
  locale: Locale,
): Omit<Errors, 'attempt'> {
  const problem = problemOf(error);
  const ownField = problem && refusalFields?.[problem.code];
  const located = ownField ? [{ field: ownField, detail: problem.detail }] : (problem?.errors ?? []);

  const fields: Errors['fields'] = {};
  for (const { field, detail } of located) {
    // `bankAccount.branch` belongs to `branch`, and `photoKeys.2` to `photoKeys`.
    const name = field.split('.').find((part) => part in defaults);
    if (name) fields[name] ??= detail;
  }
  const first = Object.keys(defaults).find((name) => name in fields);
  if (first) return { fields, first };
  const isUnreachable = error instanceof ApiFailure && !error.isDefinite;
  return { fields, failure: (isUnreachable && unreachable) || describeFailure(error, locale) };
}

/** Reads a form's typed numbers into the API's decimal strings, and remembers which ones it could not read. */
export class TypedNumbers {
  private readonly locale: Locale;
  private readonly errors: FieldErrors = {};

  constructor(locale: Locale) {
    this.locale = locale;
  }

  money(field: string, typed: string): string | undefined {
    return this.read(field, typed, MONEY_DECIMALS);
  }

  quantity(field: string, typed: string): string | undefined {
    return this.read(field, typed, QUANTITY_DECIMALS);
  }

  /** The schema's verdict, with the more exact error for each number that could not be read. */
  explain<T>(checked: Checked<T>): Checked<T> {
    if (Object.keys(this.errors).length === 0) return checked;
    return { ok: false, fields: { ...(checked.ok ? {} : checked.fields), ...this.errors } };
  }

  private read(field: string, typed: string, decimals: number): string | undefined {
    const number = readTypedNumber(typed, this.locale, decimals);
    if (number.ok) return number.decimal;
    this.errors[field] = number.error;
    return undefined;
  }
}

/** The figures to read back, as soon as they can be read and whatever the rest of the form holds. */
export function readSum(
  typedQuantity: string,
  typedPrice: string,
  locale: Locale,
): { quantity: string; pricePerUnit: string } | null {
  const numbers = new TypedNumbers(locale);
  const quantity = quantityInput.safeParse(numbers.quantity('quantity', typedQuantity)).data;
  const pricePerUnit = priceInput.safeParse(numbers.money('price', typedPrice)).data;
  return quantity && pricePerUnit ? { quantity, pricePerUnit } : null;
}

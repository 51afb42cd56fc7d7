import { type Locale, type Problem, type Refusal, toProblem } from '@horti/core';
import { currentLocale } from './i18n.ts';
import { PLATFORM_MESSAGES } from './messages.ts';

/** A call that did not succeed. With no `problem` the exchange gave no answer, so the outcome is unknown. */
export class ApiFailure extends Error {
  readonly problem: Problem | null;

  constructor(problem: Problem | null, options?: ErrorOptions) {
    super(problem?.code ?? 'unreachable', options);
    this.problem = problem;
  }

  get isDefinite(): boolean {
    return this.problem !== null && this.problem.status < 500;
  }
}

/** Lets a refusal that core decided on the device be shown exactly like the server's. */
export function failureOf(refusal: Refusal): ApiFailure {
  return new ApiFailure(toProblem(refusal, currentLocale()));
}

export function problemOf(error: unknown): Problem | null {
  return error instanceof ApiFailure ? error.problem : null;
}

export function describeFailure(error: unknown, locale: Locale): string {
  if (!(error instanceof ApiFailure)) return PLATFORM_MESSAGES.unexpected[locale];
  return error.problem?.detail ?? PLATFORM_MESSAGES.unreachable[locale];
}

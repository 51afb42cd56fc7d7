import type { z } from 'zod';

/**
 * Who may call a route. `buyer` and `seller` need approved KYC, that role and no suspension.
 * Whether the caller may touch the particular lot or trade is the use case's to decide.
 */
export type Access = 'public' | 'user' | 'buyer' | 'seller' | 'operator';

/** One route, written once: the server validates and documents from it, and the app takes its types from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The write commits someone, so it must carry an `Idempotency-Key`. */
  commits?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler gets, once checked. */
export type CheckedRequestOf<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type ResponseOf<R extends Route> = z.output<R['response']>;

import type { Standing } from '@horti/core';

/** Who is acting, as the database had them when the request arrived. */
export interface Actor extends Standing {
  id: string;
  taxId: string | null;
}

export interface SignedInActor extends Actor {
  sessionId: string;
}

export function isOperator(actor: Actor): boolean {
  return actor.roles.includes('operator');
}

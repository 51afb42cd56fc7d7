import type { Tx } from './exchange.ts';

/** Why a status changed, and who changed it. No actor means the exchange itself. */
export interface Reason<Cause extends string = string> {
  cause: Cause;
  actorId?: string;
}

export async function recordStatus(tx: Tx, subjectId: string, status: string, reason: Reason): Promise<void> {
  await tx.db
    .insertInto('statusChanges')
    .values({ subjectId, status, ...reason, at: tx.now() })
    .execute();
}

/** What operators did, and who looked at an ID photo. A null actor is the `horti` command. */
export async function audit(tx: Tx, actorId: string | null, action: string, subjectId: string): Promise<void> {
  await tx.db.insertInto('auditLog').values({ actorId, action, subjectId, at: tx.now() }).execute();
}

import { type BankAccount, type KycSubmission, type Page, type PageQuery, type Refusal, refuse } from '@horti/core';
import { lockUser } from '../auth/index.ts';
import type { Db } from '../database/index.ts';
import { notify } from '../notifications/index.ts';
import { audit, fetchPage, lockName, type Tx } from '../platform/index.ts';
import { findBank } from './banks.ts';

export type KycDecision = { status: 'approved' } | { status: 'rejected'; note: string };

export function listPendingKyc(db: Db, page: PageQuery): Promise<Page<KycSubmission>> {
  const pending = db
    .selectFrom('kycSubmissions')
    .innerJoin('users', 'users.id', 'userId')
    .select([
      'kycSubmissions.id',
      'authId as contact',
      'name',
      'tradingName',
      'taxId',
      'roles',
      'bankAccount',
      'idPhotoKey',
      'submittedAt',
    ])
    .where('status', '=', 'pending')
    .$narrowType<{
      name: string;
      tradingName: string;
      taxId: string;
      roles: KycSubmission['roles'];
      bankAccount: BankAccount;
    }>();

  return fetchPage(pending, { by: 'seq', direction: 'asc' }, page, ({ bankAccount, submittedAt, ...submission }) => ({
    ...submission,
    bankName: findBank(bankAccount.bank)?.name ?? bankAccount.bank,
    submittedAt: submittedAt.toISOString(),
  }));
}

/** A decision names the submission that the operator saw, so details that changed meanwhile are never approved. */
export async function decideKyc(
  tx: Tx,
  operatorId: string,
  submissionId: string,
  decision: KycDecision,
): Promise<Record<string, never> | Refusal> {
  const submissions = tx.db.selectFrom('kycSubmissions').select(['userId', 'status']).where('id', '=', submissionId);
  const submitter = await submissions.executeTakeFirst();
  if (!submitter) return refuse('not_found');
  const user = await lockUser(tx, submitter.userId);
  if ((await submissions.executeTakeFirstOrThrow()).status !== 'pending') return refuse('submission_not_pending');
  if (decision.status === 'approved' && (await isTaxIdTaken(tx, user.taxId))) return refuse('tax_id_in_use');

  const kycNote = decision.status === 'rejected' ? decision.note : null;
  await tx.db.updateTable('kycSubmissions').set({ status: decision.status }).where('id', '=', submissionId).execute();
  await tx.db.updateTable('users').set({ kycStatus: decision.status, kycNote }).where('id', '=', user.id).execute();
  await audit(tx, operatorId, `kyc_${decision.status}`, submissionId);

  await notify(tx, [{ userId: user.id, kind: `kyc_${decision.status}`, subject: { type: 'profile', id: user.id } }]);
  tx.announce(`user:${user.id}`, { type: 'Changed', subject: 'profile' });
  tx.announce('operators', { type: 'Changed', subject: 'kycQueue' });
  return {};
}

async function isTaxIdTaken(tx: Tx, taxId: string | null): Promise<boolean> {
  // Two approvals of one tax id take turns, so the second gets a refusal and not the unique index's error.
  await lockName(tx, `tax-id:${taxId}`);
  const holder = await tx.db
    .selectFrom('users')
    .select('id')
    .where('taxId', '=', taxId)
    .where('kycStatus', '=', 'approved')
    .executeTakeFirst();
  return holder !== undefined;
}

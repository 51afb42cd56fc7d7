import { type KycInput, type Refusal, refuse, refuseField, type User } from '@horti/core';
import { lockUser, toUser } from '../auth/index.ts';
import { findPhotos } from '../media/index.ts';
import type { Tx } from '../platform/index.ts';
import { findBank } from './banks.ts';

/** The details go on the user, and only here. So the pending submission always names the details that stand. */
export async function submitKyc(
  tx: Tx,
  userId: string,
  { idPhotoKey, bankAccount, ...details }: KycInput,
): Promise<User | Refusal> {
  const user = await lockUser(tx, userId);
  if (user.roles.includes('operator')) return refuse('operators_do_not_trade');
  if (user.kycStatus === 'approved') return refuse('kyc_already_approved');
  if (!findBank(bankAccount.bank)) return refuseField('bankAccount.bank', 'unknown_choice');
  const [photo] = await findPhotos(tx.db, [idPhotoKey]);
  if (photo?.ownerId !== userId || photo.purpose !== 'kyc') return refuseField('idPhotoKey', 'photo_required');

  await tx.db
    .updateTable('kycSubmissions')
    .set({ status: 'replaced' })
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .execute();
  await tx.db
    .insertInto('kycSubmissions')
    .values({ userId, idPhotoKey, status: 'pending', submittedAt: tx.now() })
    .execute();
  const submitted = await tx.db
    .updateTable('users')
    .set({ ...details, bankAccount: JSON.stringify(bankAccount), kycStatus: 'pending', kycNote: null })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();

  tx.announce('operators', { type: 'Changed', subject: 'kycQueue' });
  tx.announce(`user:${userId}`, { type: 'Changed', subject: 'profile' });
  return toUser(submitted, tx.now());
}

import { type Refusal, refuse, refuseField } from '@horti/core';
import { sql } from 'kysely';
import type { Db } from '../database/index.ts';
import type { Tx } from '../platform/index.ts';
import { isSamePhoto } from './likeness.ts';
import { findPhotos, type Photo } from './photos.ts';

const MAX_LOOK_ALIKES = 500;

type FirstUse = Pick<Photo, 'ownerId' | 'firstLotId'> & { firstUsedAt: Date };

/** A seller may list their own photos, old ones too, and a trial's samples. Another seller's is refused. */
export async function refuseLotPhotos(db: Db, sellerId: string, keys: readonly string[]): Promise<Refusal | null> {
  for (const [index, photo] of (await findPhotos(db, keys)).entries()) {
    if (photo?.purpose !== 'lot') return refuseField('photoKeys', 'unknown_photo');
    if (photo.ownerId === null) continue;
    const firstOwnerId = (await findFirstUse(db, photo))?.ownerId ?? photo.ownerId;
    if (photo.ownerId !== sellerId || firstOwnerId !== sellerId)
      return refuse('photo_of_another_seller', { photoNumber: index + 1 });
  }
  return null;
}

export async function recordPhotoUse(tx: Tx, lotId: string, keys: readonly string[]): Promise<void> {
  await tx.db
    .updateTable('media')
    .set({ firstLotId: lotId, firstUsedAt: tx.now() })
    .where('key', 'in', keys)
    .where('ownerId', 'is not', null)
    .where('firstUsedAt', 'is', null)
    .execute();
}

/** The earliest listing of this photo, or of a copy that was shrunk or saved again. */
export async function findFirstUse(db: Db, photo: Photo): Promise<FirstUse | undefined> {
  const lookAlikes = await db
    .selectFrom('media')
    .select(['ownerId', 'firstLotId', 'firstUsedAt', 'miniature'])
    .where('firstUsedAt', 'is not', null)
    .where(sql<boolean>`hash_bands && ${photo.hashBands}::integer[]`)
    .$narrowType<{ firstUsedAt: Date }>()
    .orderBy('firstUsedAt')
    .limit(MAX_LOOK_ALIKES)
    .execute();
  return lookAlikes.find((candidate) => isSamePhoto(candidate, photo));
}

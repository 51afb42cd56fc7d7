import { randomUUID } from 'node:crypto';
import { readFocalLength35Mm } from '@horti/assay/focal-length';
import { decodePhoto } from '@horti/assay/photo';
import { PHOTO_SIDE_PX, PHOTO_SIZES, type PhotoSize, type Refusal, refuse } from '@horti/core';
import sharp from 'sharp';
import type { Db, Row } from '../database/index.ts';
import { type Actor, audit, type Exchange, isOperator, sha256 } from '../platform/index.ts';
import { decrypt, encrypt } from './encryption.ts';
import { likenessOf } from './likeness.ts';

export type Photo = Row<'media'>;

const RENDITIONS: Record<PhotoSize, { sidePx: number; quality: number }> = {
  full: { sidePx: PHOTO_SIDE_PX, quality: 92 },
  card: { sidePx: 720, quality: 72 },
  thumb: { sidePx: 240, quality: 70 },
};

export interface NewPhoto extends Pick<Photo, 'ownerId' | 'purpose'> {
  bytes: Uint8Array;
  focalLengthMm?: number;
}

/**
 * Keeps a photo as upright JPEGs with no metadata, and answers with its key. The same bytes from the same owner get
 * the same key, so a retried upload arrives once. Throws `UnreadablePhoto`.
 */
export async function storePhoto(exchange: Exchange, photo: NewPhoto): Promise<string> {
  const { db, clock, mediaStore, secrets } = exchange;
  const identity = { ownerId: photo.ownerId, purpose: photo.purpose, sha256: sha256(photo.bytes) };
  const known = await findKey(db, identity);
  if (known) return known;

  const { pixels, width, height, exif } = await decodePhoto(photo.bytes, PHOTO_SIDE_PX);
  const render = (size: PhotoSize): Promise<Buffer> =>
    sharp(pixels, { raw: { width, height, channels: 3 } })
      .resize(RENDITIONS[size].sidePx, RENDITIONS[size].sidePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: RENDITIONS[size].quality })
      .toBuffer();

  // The files go first, so that a row never names a photo that is not there.
  const key = randomUUID();
  await Promise.all(
    PHOTO_SIZES.map(async (size) => {
      const jpeg = await render(size);
      await mediaStore.put(fileName(key, size), photo.purpose === 'kyc' ? encrypt(secrets.idPhotoKey, jpeg) : jpeg);
    }),
  );
  // Only lot photos are compared, and a miniature of an ID photo must not sit unencrypted in the database.
  const likeness =
    photo.purpose === 'lot' ? await likenessOf(await render('thumb')) : { hashBands: [], miniature: Buffer.alloc(0) };
  await db
    .insertInto('media')
    .values({
      ...identity,
      ...likeness,
      key,
      widthPx: width,
      heightPx: height,
      focalLengthMm: photo.focalLengthMm ?? readFocalLength35Mm(exif),
      isPublished: photo.ownerId === null,
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await findKey(db, identity)) ?? key;
}

/** Owners and operators see any photo. Other traders see it once its lot is published. */
export async function viewPhoto(
  exchange: Exchange,
  viewer: Actor,
  key: string,
  size: PhotoSize,
): Promise<{ jpeg: Buffer; isIdPhoto: boolean } | Refusal> {
  const photo = await exchange.db
    .selectFrom('media')
    .select(['ownerId', 'purpose', 'isPublished'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (!photo || !(photo.isPublished || photo.ownerId === viewer.id || isOperator(viewer))) return refuse('not_found');

  const stored = await exchange.mediaStore.get(fileName(key, size));
  if (photo.purpose !== 'kyc') return { jpeg: stored, isIdPhoto: false };
  await exchange.transact((tx) => audit(tx, viewer.id, 'id_photo_viewed', key));
  return { jpeg: decrypt(exchange.secrets.idPhotoKey, stored), isIdPhoto: true };
}

export function readLotPhoto({ mediaStore }: Exchange, key: string): Promise<Buffer> {
  return mediaStore.get(fileName(key, 'full'));
}

/** In the order of the keys, with a gap for each unknown one. */
export async function findPhotos(db: Db, keys: readonly string[]): Promise<(Photo | undefined)[]> {
  const photos = await db.selectFrom('media').selectAll().where('key', 'in', keys).execute();
  return keys.map((key) => photos.find((photo) => photo.key === key));
}

export async function publishPhotos(db: Db, keys: readonly string[]): Promise<void> {
  await db
    .updateTable('media')
    .set({ isPublished: true })
    .where('key', 'in', keys)
    .where('isPublished', '=', false)
    .execute();
}

async function findKey(db: Db, identity: Pick<Photo, 'ownerId' | 'purpose' | 'sha256'>): Promise<string | undefined> {
  return (
    await db
      .selectFrom('media')
      .select('key')
      .where((eb) => eb.and(identity))
      .executeTakeFirst()
  )?.key;
}

function fileName(key: string, size: PhotoSize): string {
  return `${key}.${size}`;
}

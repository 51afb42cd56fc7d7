import type { Multipart } from '@fastify/multipart';
import { MAX_PHOTO_PIXELS, UnreadablePhoto } from '@horti/assay/photo';
import { after, check, DAY_MS, isRefusal, MAX_PHOTO_MEGABYTES, type Refusal, refuse, uploadFields } from '@horti/core';
import type { FastifyRequest } from 'fastify';
import type { Exchange } from '../platform/index.ts';
import { storePhoto } from './photos.ts';

const MAX_UPLOADS_PER_DAY = 2000;
const MAX_FILE_NAME_LENGTH = 80;
const PART_LIMITS = { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, files: 1, fields: 8, fieldSize: 100 };
const SIZE_LIMITS = { maxMegabytes: MAX_PHOTO_MEGABYTES, maxMegapixels: MAX_PHOTO_PIXELS / 1e6 };

interface Upload {
  fileName: string;
  bytes: Buffer;
  fields: Record<string, unknown>;
}

/** The bytes decide what a file is. Its name and declared type are used only to tell the user which one failed. */
export async function receivePhoto(
  exchange: Exchange,
  ownerId: string,
  request: FastifyRequest,
): Promise<{ key: string } | Refusal> {
  if (await hasUploadedTooMany(exchange, ownerId)) return refuse('too_many_uploads');
  const upload = await readUpload(request);
  if (isRefusal(upload)) return upload;
  const fields = check(uploadFields, upload.fields);
  if (!fields.ok) return refuse('invalid_input', { fields: fields.fields });

  const { purpose, focalLength35Mm } = fields.value;
  try {
    return {
      key: await storePhoto(exchange, { ownerId, purpose, bytes: upload.bytes, focalLengthMm: focalLength35Mm }),
    };
  } catch (error) {
    if (!(error instanceof UnreadablePhoto)) throw error;
    const { fileName } = upload;
    return error.fault === 'too_many_pixels'
      ? refuse('photo_too_large', { fileName, ...SIZE_LIMITS })
      : refuse(`photo_${error.fault}`, { fileName });
  }
}

async function readUpload(request: FastifyRequest): Promise<Upload | Refusal> {
  let fileName = 'photo';
  let bytes: Buffer | undefined;
  const fields: Upload['fields'] = {};
  try {
    for await (const part of request.parts({ limits: PART_LIMITS }) as AsyncIterable<Multipart>) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
      } else {
        fileName = (part.filename || fileName).slice(-MAX_FILE_NAME_LENGTH);
        bytes = await part.toBuffer();
      }
    }
  } catch (error) {
    // Whatever else the parser throws is about the request's framing: not multipart, cut short, or two files.
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    return isTooLarge ? refuse('photo_too_large', { fileName, ...SIZE_LIMITS }) : refuse('photo_missing');
  }
  return bytes ? { fileName, bytes, fields } : refuse('photo_missing');
}

async function hasUploadedTooMany({ db, clock }: Exchange, ownerId: string): Promise<boolean> {
  const today = db
    .selectFrom('media')
    .select('key')
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', after(clock.now(), -DAY_MS));
  return (
    (await today
      .where('purpose', '!=', 'marked')
      .offset(MAX_UPLOADS_PER_DAY - 1)
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}

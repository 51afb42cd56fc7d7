import { z } from 'zod';
import { id } from '../api/fields.ts';
import { route } from '../api/route.ts';

export const MAX_PHOTO_MEGABYTES = 20;

/** Photos are kept at this size: enough for the assay, and small enough for a weak signal. */
export const PHOTO_SIDE_PX = 2016;

/** The text fields that may stand beside the file in an upload. */
export const uploadFields = z.object({
  purpose: z.enum(['lot', 'kyc']).default('lot'),
  focalLength35Mm: z.coerce.number<number>().min(8).max(400).optional(),
});
export type UploadFields = z.output<typeof uploadFields>;
export type PhotoPurpose = UploadFields['purpose'];

export const PHOTO_SIZES = ['full', 'card', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const mediaApi = {
  upload: route({
    method: 'POST',
    path: '/media',
    summary: 'Upload one photo as multipart, with the optional fields `purpose` and `focalLength35Mm`',
    access: 'user',
    response: z.object({ key: id }),
  }),
  download: route({
    method: 'GET',
    path: '/media/:key',
    summary: 'A photo as a JPEG with no metadata',
    access: 'user',
    params: z.object({ key: id }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
    response: z.unknown(),
  }),
};

import { type PhotoPurpose, uploadFields } from '@horti/core';

/** Shrinking drops the EXIF, so the focal length, which the assay uses, travels beside the file. */
export function fieldsBesideFile(purpose: PhotoPurpose, focalLength35Mm: number | undefined): Record<string, string> {
  const believable = uploadFields.safeParse({ purpose, focalLength35Mm }).data?.focalLength35Mm;
  return { purpose, ...(believable !== undefined && { focalLength35Mm: String(believable) }) };
}

import exifReader from 'exif-reader';

const FULL_FRAME_DIAGONAL_MM = 43.27;
/** A phone's main camera. Seen from above, 10% off in the lens is about 1 mm off in a 70 mm fruit. */
const USUAL_FOCAL_LENGTH_35_MM = 26;
const PLAUSIBLE_35_MM = { shortest: 10, longest: 300 };

export function readFocalLength35Mm(exif: Buffer | undefined): number | undefined {
  if (!exif) return undefined;
  try {
    const focalLength = exifReader(exif).Photo?.FocalLengthIn35mmFilm;
    return isPlausible(focalLength) ? focalLength : undefined;
  } catch {
    // Damaged metadata does not spoil the picture: it is sized with the usual lens.
    return undefined;
  }
}

/** Holds for a photo that was shrunk, but not for one that was cropped. */
export function focalLengthPx(width: number, height: number, focalLength35Mm: number | undefined): number {
  const lensMm = isPlausible(focalLength35Mm) ? focalLength35Mm : USUAL_FOCAL_LENGTH_35_MM;
  return (lensMm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height);
}

/** Cameras write zero for a lens that they do not know. */
function isPlausible(lensMm: unknown): lensMm is number {
  return typeof lensMm === 'number' && lensMm >= PLAUSIBLE_35_MM.shortest && lensMm <= PLAUSIBLE_35_MM.longest;
}

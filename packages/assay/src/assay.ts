import { isSamePicture } from './checks/duplicates.ts';
import { type Examination, examinePhoto } from './examine.ts';
import { summarise } from './measurements.ts';
import type { Networks } from './networks.ts';
import type { AssayOutcome, AssayRequest, PhotoProblem } from './types.ts';

/** While one photo waits for a network or a decoder, the next can use the main thread. */
const PHOTOS_AT_ONCE = 2;

/** The whole assay, on any set of networks: the evaluation swaps in ones that never saw a given source. */
export async function assayWith(networks: Networks, request: AssayRequest): Promise<AssayOutcome> {
  if (request.photos.length === 0) throw new RangeError('An assay needs at least one photo');

  const problems: PhotoProblem[] = [];
  const usable: Extract<Examination, { samples: unknown }>[] = [];
  for (const [photoIndex, photo] of (await examineAll(networks, request)).entries()) {
    if ('reason' in photo) problems.push({ photoIndex, reason: photo.reason });
    else if (usable.some((earlier) => isSamePicture(earlier.fingerprint, photo.fingerprint))) {
      problems.push({ photoIndex, reason: 'duplicate' });
    } else usable.push(photo);
  }
  if (problems.length > 0) return { usable: false, problems };

  const samples = usable.flatMap((photo) => photo.samples);
  const commodityMismatch = usable.filter((photo) => photo.showsAnother).length > usable.length / 2;
  return {
    usable: true,
    measurements: { ...summarise(request, samples), commodityMismatch },
    markedPhotos: usable.map((photo) => photo.marked),
  };
}

async function examineAll(networks: Networks, { commodity, photos, onProgress }: AssayRequest): Promise<Examination[]> {
  const examinations: Examination[] = [];
  const waiting = photos.entries();
  let done = 0;
  const work = async (): Promise<void> => {
    for (const [index, photo] of waiting) {
      examinations[index] = await examinePhoto(networks, commodity, photo);
      done += 1;
      onProgress?.(done);
    }
  };
  await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, work));
  return examinations;
}

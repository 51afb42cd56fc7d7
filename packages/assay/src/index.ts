import { examinePhoto } from './examine.ts';
import { type Sample, summarise } from './measurements.ts';
import type { AssayOutcome, AssayRequest, PhotoProblem } from './types.ts';

export * from './types.ts';

/** Measures a lot from its photos. One unusable photo sends the lot back, with every such photo named. */
export async function assayPhotos(request: AssayRequest): Promise<AssayOutcome> {
  const problems: PhotoProblem[] = [];
  const samples: Sample[] = [];
  const markedPhotos: Uint8Array[] = [];
  for (const [photoIndex, photo] of request.photos.entries()) {
    const examined = await examinePhoto(request.commodity, photo);
    if ('reason' in examined) problems.push({ photoIndex, reason: examined.reason });
    else {
      samples.push(...examined.samples);
      markedPhotos.push(examined.marked);
    }
    request.onProgress?.(photoIndex + 1);
  }
  if (problems.length > 0) return { usable: false, problems };
  return { usable: true, measurements: { ...summarise(request, samples), commodityMismatch: false }, markedPhotos };
}

import { type AssayPhoto, DEFECT_COLOURS } from '@horti/assay/types';
import { invariant, type PhotoProblem, type Report, type Ripeness, type ScaleMark } from '@horti/core';
import { isCommodityId } from '../catalogue/index.ts';
import { findFirstUse, findPhotos, type Photo, readLotPhoto, storePhoto } from '../media/index.ts';
import type { Exchange } from '../platform/index.ts';

export interface Sample {
  lotId: string;
  sellerId: string;
  commodityId: string;
  ripeness: Ripeness | null;
  photoKeys: string[];
  scaleMarks: ScaleMark[];
}

/** What the photos showed, before a grid has judged it. */
export type Findings = Pick<
  Report,
  | 'itemCount'
  | 'sizedCount'
  | 'sizeHistogram'
  | 'colourScore'
  | 'colourStage'
  | 'defects'
  | 'defectMarginPct'
  | 'commodityMismatch'
  | 'photoKeys'
  | 'annotatedKeys'
  | 'markColours'
  | 'reusedPhotos'
  | 'usesSamplePhotos'
> & { sizeP10Mm: number | null };

/** Runs the engine on a lot's stored photos, and keeps the marked ones that it draws. */
export async function measure(
  exchange: Exchange,
  sample: Sample,
  onProgress: (photosDone: number) => void,
): Promise<{ findings: Findings } | { problems: PhotoProblem[] }> {
  invariant(isCommodityId(sample.commodityId), 'the engine knows every commodity');
  const photos = (await findPhotos(exchange.db, sample.photoKeys)).filter((photo) => photo !== undefined);
  invariant(photos.length === sample.photoKeys.length, 'a lot is graded on all of its photos');

  const outcome = await exchange.assayEngine.assay({
    commodity: sample.commodityId,
    ripeness: sample.ripeness ?? undefined,
    photos: await Promise.all(photos.map((photo) => toAssayPhoto(exchange, photo, sample.scaleMarks))),
    onProgress,
  });
  if (!outcome.usable) return { problems: outcome.problems };

  const annotatedKeys = await Promise.all(
    outcome.markedPhotos.map((bytes) => storePhoto(exchange, { ownerId: sample.sellerId, purpose: 'marked', bytes })),
  );
  return {
    findings: {
      ...outcome.measurements,
      photoKeys: sample.photoKeys,
      annotatedKeys,
      markColours: Object.fromEntries(outcome.measurements.defects.map(({ type }) => [type, DEFECT_COLOURS[type]])),
      reusedPhotos: await findReuse(exchange, sample.lotId, photos),
      usesSamplePhotos: photos.some(({ ownerId }) => ownerId === null),
    },
  };
}

async function toAssayPhoto(exchange: Exchange, photo: Photo, marks: readonly ScaleMark[]): Promise<AssayPhoto> {
  const { widthPx, heightPx } = photo;
  const mark = marks.find(({ photoKey }) => photoKey === photo.key);
  return {
    bytes: await readLotPhoto(exchange, photo.key),
    focalLength35Mm: photo.focalLengthMm ?? undefined,
    reference: mark && {
      x1: mark.x1 * widthPx,
      y1: mark.y1 * heightPx,
      x2: mark.x2 * widthPx,
      y2: mark.y2 * heightPx,
      mm: mark.mm,
    },
  };
}

async function findReuse({ db }: Exchange, lotId: string, photos: readonly Photo[]): Promise<Report['reusedPhotos']> {
  const firstUses = await Promise.all(photos.map((photo) => findFirstUse(db, photo)));
  return firstUses.flatMap((use, photoIndex) =>
    use && use.firstLotId !== lotId ? [{ photoIndex, firstUsedAt: use.firstUsedAt.toISOString() }] : [],
  );
}

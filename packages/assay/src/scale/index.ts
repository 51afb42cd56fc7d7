import type { CommodityId, ScaleReference } from '../types.ts';
import type { SizeMeasure } from './builds.ts';
import { CARD_HEIGHT_MM, CARD_WIDTH_MM, cornersOf } from './card.ts';
import { findCard } from './find-card.ts';
import { focalLengthPx } from './lens.ts';
import { measurePiece, type View } from './measure.ts';
import { solvePose } from './opencv.ts';
import type { Outline, Point } from './outline.ts';
import type { LinearRgb, Picture } from './picture.ts';
import { whiteBalanceGains } from './white-balance.ts';

export { SIZE_MEASURES, type SizeMeasure } from './builds.ts';
export { readFocalLength35Mm } from './lens.ts';
export type { Outline, Point } from './outline.ts';
export { refineOutline } from './refine-outline.ts';

export interface ScalePhoto extends Picture {
  focalLength35Mm?: number | undefined;
  /** In this picture's pixels. */
  reference?: ScaleReference | undefined;
}

export interface Scale {
  /** Null when the scale comes from a marked reference. */
  cardOutline: Point[] | null;
  /** To multiply linear light by. Null without a clear view of the card's grey patch. */
  whiteBalanceGains: LinearRgb | null;
  /**
   * The size of a whole piece that lies on the same table as the card or reference. The commodity tells how such a
   * piece lies and whether it is curved; without one, that is judged from the outline. Null for a commodity that
   * cannot be sized reliably.
   */
  measureMm(outline: Outline, measure: SizeMeasure, commodity?: CommodityId): number | null;
}

/** Two marks closer than this cannot have been placed well enough to measure by. */
const SHORTEST_REFERENCE_PX = 4;

/** The scale from the printed card, or else from the marked reference. Null with neither: size is never guessed. */
export async function findScale(photo: ScalePhoto): Promise<Scale | null> {
  const lens = {
    focalPx: focalLengthPx(photo.width, photo.height, photo.focalLength35Mm),
    centre: { x: photo.width / 2, y: photo.height / 2 },
  };
  return (await cardScale(photo, lens)) ?? (photo.reference ? referenceScale(photo.reference, lens) : null);
}

type Lens = Pick<View, 'focalPx' | 'centre'>;

async function cardScale(picture: Picture, { focalPx, centre }: Lens): Promise<Scale | null> {
  const card = await findCard(picture);
  if (!card) return null;
  const seen = card.picturePoints.map(({ x, y }) => ({ x: (x - centre.x) / focalPx, y: (y - centre.y) / focalPx }));
  const pose = await solvePose(card.cardPoints, seen);
  if (!pose) return null;
  const { zAxis: normal, origin } = pose;
  const view = {
    focalPx,
    centre,
    normal,
    distanceMm: normal[0] * origin[0] + normal[1] * origin[1] + normal[2] * origin[2],
  };
  return {
    cardOutline: cornersOf({ x: 0, y: 0, width: CARD_WIDTH_MM, height: CARD_HEIGHT_MM }).map(card.toPicture),
    whiteBalanceGains: whiteBalanceGains(picture, card.toPicture),
    measureMm: (outline, measure, commodity) => measurePiece(view, outline, measure, commodity),
  };
}

/** Two marks say nothing of tilt, so the camera is taken to look straight down. */
function referenceScale({ x1, y1, x2, y2, mm }: ScaleReference, lens: Lens): Scale | null {
  const lengthPx = Math.hypot(x2 - x1, y2 - y1);
  if (!(lengthPx >= SHORTEST_REFERENCE_PX && mm > 0 && Number.isFinite(lengthPx + mm))) return null;
  const view: View = { ...lens, normal: [0, 0, 1], distanceMm: (lens.focalPx * mm) / lengthPx };
  return {
    cardOutline: null,
    whiteBalanceGains: null,
    measureMm: (outline, measure, commodity) => measurePiece(view, outline, measure, commodity),
  };
}

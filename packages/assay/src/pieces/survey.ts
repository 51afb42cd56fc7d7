import { type Colour, toLab } from '../colour/lab.ts';
import { describeColour } from '../colour/score.ts';
import type { Sample } from '../measurements.ts';
import type { Networks } from '../networks.ts';
import type { Picture } from '../picture.ts';
import { refineOutline, type Scale, SIZE_MEASURES } from '../scale/index.ts';
import { type CutOut, cutOut } from '../skin/cut-out.ts';
import { type Inspection, inspectPiece } from '../skin/inspect.ts';
import type { Survey } from '../survey.ts';
import type { CommodityId, ScaleReference } from '../types.ts';
import { findPieces, type Piece } from './find.ts';
import { centreOf, contains } from './polygon.ts';

/** A full crate has more. The largest are the ones on top, where the skin can be seen. */
const MOST_PIECES = 120;
/** A photo of few pieces can afford several looks at each, and needs them: no crowd averages its errors out. */
const VIEWS_PER_PHOTO = 12;
const LARGEST_COIN_MM = 33;
const PIXELS_PER_COLOUR_SAMPLE = 13;
const LEAST_COLOUR_SAMPLES = 20;

/** Finds, inspects and sizes the pieces in one photo. */
export async function surveyPieces(
  networks: Networks,
  commodity: CommodityId,
  photo: Picture,
  scale: Scale | null,
  reference: ScaleReference | undefined,
): Promise<Survey> {
  const isOnCard = ({ outline }: Piece): boolean => contains(scale?.cardOutline ?? [], centreOf(outline));
  const pieces = (await findPieces(networks, commodity, photo))
    .filter((piece) => !isOnCard(piece) && !isCoin(piece, reference))
    .slice(0, MOST_PIECES);
  const views = [4, 2].find((count) => count * pieces.length <= VIEWS_PER_PHOTO) ?? 1;

  const survey: Survey = { samples: [], marks: { outlines: [], faults: [] }, recognitions: [] };
  for (const found of pieces) {
    const outline = refineOutline(photo, found.outline);
    const piece = cutOut(photo, outline);
    const inspection = await inspectPiece(networks, commodity, piece, views);
    if (!inspection.isProduce) continue;

    const { skinPixels, defects, colours } = readSkin(piece, inspection, scale);
    survey.samples.push({
      skinArea: (skinPixels * piece.photoPxPerPx ** 2) / (photo.width * photo.height),
      defects,
      colour: describeColour(commodity, colours),
      sizeMm: found.isWhole && scale ? scale.measureMm(outline, SIZE_MEASURES[commodity], commodity) : null,
    });
    survey.marks.outlines.push(outline);
    survey.marks.faults.push(inspection.faults);
    survey.recognitions.push(inspection);
  }
  return survey;
}

/** A coin that the seller marked is as round as a fruit, and would be sized as the lot's smallest. */
function isCoin({ outline }: Piece, reference: ScaleReference | undefined): boolean {
  if (!reference || reference.mm > LARGEST_COIN_MM) return false;
  const { x1, y1, x2, y2 } = reference;
  const centre = centreOf(outline);
  return Math.hypot(centre.x - (x1 + x2) / 2, centre.y - (y1 + y2) / 2) < Math.hypot(x2 - x1, y2 - y1) / 2;
}

function readSkin(
  { mask, pixels }: CutOut,
  { faults }: Inspection,
  scale: Scale | null,
): { skinPixels: number; defects: Sample['defects']; colours: Colour[] } {
  const skin: number[] = [];
  for (let pixel = 0; pixel < mask.length; pixel++) if (mask[pixel]) skin.push(pixel);
  const sound = skin.filter((pixel) => faults.chances[pixel]! <= 0.5);
  // Defects are charged once, as defects. Only a piece with no sound skin left is judged on their colour.
  const judged = sound.length >= LEAST_COLOUR_SAMPLES * PIXELS_PER_COLOUR_SAMPLE ? sound : skin;
  return {
    skinPixels: skin.length,
    defects: [{ type: faults.type, share: 1 - sound.length / skin.length }],
    colours: judged
      .filter((_, index) => index % PIXELS_PER_COLOUR_SAMPLE === 0)
      .map((pixel) => toLab(pixels, pixel, scale?.whiteBalanceGains ?? null)),
  };
}

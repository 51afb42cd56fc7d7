import { surveyBulk } from './bulk/survey.ts';
import { type Fingerprint, fingerprint } from './checks/duplicates.ts';
import { checkQuality } from './checks/quality.ts';
import { recognisePhoto, showsAnother } from './checks/recognise.ts';
import { drawMarks } from './marks.ts';
import type { Sample } from './measurements.ts';
import type { Networks } from './networks.ts';
import { standardTurns, turnPicture, turnPoint } from './orientation.ts';
import { type DecodedPhoto, decodePhoto, UnreadablePhoto } from './photo.ts';
import { surveyPieces } from './pieces/survey.ts';
import { findScale, readFocalLength35Mm } from './scale/index.ts';
import type { AssayPhoto, CommodityId, ScaleReference, UnusableReason } from './types.ts';

export type Examination =
  | { reason: UnusableReason }
  | { samples: Sample[]; marked: Uint8Array; fingerprint: Fingerprint; showsAnother: boolean };

/** Half of a 12 MP photo's side, which a JPEG decoder gives at a quarter of the cost. */
const WORKING_SIDE_PX = 2016;
const LEAST_SIDE_PX = 48;

/** Everything that can be learned from one photo on its own. */
export async function examinePhoto(
  networks: Networks,
  commodity: CommodityId,
  given: AssayPhoto,
): Promise<Examination> {
  const upright = await decodePhoto(given.bytes, WORKING_SIDE_PX).catch((error: unknown) => {
    if (error instanceof UnreadablePhoto) return null;
    throw error;
  });
  if (!upright || Math.min(upright.width, upright.height) < LEAST_SIDE_PX) return { reason: 'unreadable' };

  const quarters = await standardTurns(upright);
  const photo = await turnPicture(upright, quarters);
  const reason = await checkQuality(photo);
  if (reason) return { reason };

  const reference = given.reference && moveReference(given.reference, upright, quarters);
  const scale = await findScale({
    ...photo,
    focalLength35Mm: given.focalLength35Mm ?? readFocalLength35Mm(upright.exif),
    reference,
  });

  const isBulk = commodity === 'black_pepper';
  const recognition = await recognisePhoto(networks, photo);
  // The photo as a whole misleads in two cases, where the search for pieces decides alone: training had no black
  // pepper, and the card outweighs one small piece beside it.
  const mayHoldProduce = isBulk || scale?.cardOutline || (recognition.isProduce && recognition.isFamiliar);
  if (!mayHoldProduce) return { reason: 'no_produce' };

  const survey = isBulk
    ? await surveyBulk(photo, scale)
    : await surveyPieces(networks, commodity, photo, scale, reference);
  if (survey.samples.length === 0) return { reason: 'no_produce' };

  return {
    samples: survey.samples,
    marked: await drawMarks(photo, survey.marks, (4 - quarters) % 4),
    fingerprint: await fingerprint(photo),
    showsAnother: !isBulk && showsAnother(commodity, recognition, survey.recognitions),
  };
}

/** From the pixels of the seller's photo to those of the shrunk and turned one. */
function moveReference(
  { x1, y1, x2, y2, mm }: ScaleReference,
  upright: DecodedPhoto,
  quarters: number,
): ScaleReference {
  const shrink = upright.width / upright.originalWidth;
  const from = turnPoint({ x: x1 * shrink, y: y1 * shrink }, upright, quarters);
  const to = turnPoint({ x: x2 * shrink, y: y2 * shrink }, upright, quarters);
  return { x1: from.x, y1: from.y, x2: to.x, y2: to.y, mm };
}

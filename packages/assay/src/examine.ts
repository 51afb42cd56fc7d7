import { toLab } from './colour/lab.ts';
import { describeColour } from './colour/score.ts';
import { drawMarks } from './marks.ts';
import type { Sample } from './measurements.ts';
import { decodePhoto, UnreadablePhoto } from './photo.ts';
import { findPieces } from './pieces/find.ts';
import { cutOut } from './skin/cut-out.ts';
import { inspectSkin } from './skin/inspect.ts';
import type { AssayPhoto, CommodityId, UnusableReason } from './types.ts';

export type Examination = { reason: UnusableReason } | { samples: Sample[]; marked: Uint8Array };

const WORKING_SIDE_PX = 2016;

export async function examinePhoto(commodity: CommodityId, { bytes }: AssayPhoto): Promise<Examination> {
  const photo = await decodePhoto(bytes, WORKING_SIDE_PX).catch((error: unknown) => {
    if (error instanceof UnreadablePhoto) return null;
    throw error;
  });
  if (!photo) return { reason: 'unreadable' };

  const pieces = (await findPieces(photo)).map(({ outline }) => {
    const cut = cutOut(photo, outline);
    return { outline, cutOut: cut, skin: inspectSkin(cut) };
  });
  if (pieces.length === 0) return { reason: 'no_produce' };

  const samples = pieces.map(({ cutOut: cut, skin }): Sample => {
    const onPiece = [...cut.mask.keys()].filter((at) => cut.mask[at]);
    const colours = onPiece.map((at) => toLab(cut.pixels, at, null));
    return {
      skinArea: (onPiece.length * cut.photoPxPerPx ** 2) / (photo.width * photo.height),
      defectShare: onPiece.filter((at) => skin.fault[at]! > 0.5).length / onPiece.length,
      defectType: skin.type,
      colour: describeColour(commodity, colours),
      sizeMm: null,
    };
  });
  return { samples, marked: await drawMarks(photo, pieces) };
}

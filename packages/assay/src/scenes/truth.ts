import { project } from './camera.ts';
import type { DefectMap } from './defects.ts';
import type { Raster } from './raster.ts';
import type { Stage } from './staging.ts';

export interface PieceTruth {
  id: number;
  /** The widest diameter across its axis; for banana, bell pepper, chilli and ginger, the length. */
  sizeMm: number;
  /** Neither covered by anything nor cut off by the frame. */
  whole: boolean;
  visiblePixels: number;
}

/** What the picture really shows. The masks run row by row, and hold what lies at each pixel's centre. */
export interface SceneTruth {
  width: number;
  height: number;
  focalLength35Mm: number;
  /** Zero where there is no piece. A piece includes its stalk and calyx. */
  pieceIds: Uint16Array;
  /** One on skin; zero on stalks, calyxes, roots and the background. */
  skin: Uint8Array;
  /** Zero where sound, else one more than the type's index in `SCENE_DEFECT_TYPES`. */
  defects: Uint8Array;
  defectPct: number;
  /** Those with at least one visible pixel. */
  pieces: PieceTruth[];
  cardOutline: { x: number; y: number }[] | null;
}

export interface VisibleSkin {
  mask: Uint8Array;
  pixelsByPiece: Int32Array[];
}

/** A piece that only grazes a neighbour still counts as whole. */
const HIDDEN_SHARE_OF_WHOLE = 0.005;

export function visibleSkin({ surfaceAt, pieceAt, projections }: Raster, pieceCount: number): VisibleSkin {
  const isSkin = Uint8Array.from(projections, ({ surface }) => Number(surface.isSkin));
  const mask = new Uint8Array(pieceAt.length);
  const counts = new Int32Array(pieceCount + 1);
  for (let pixel = 0; pixel < mask.length; pixel++) {
    if (pieceAt[pixel] === 0 || !isSkin[surfaceAt[pixel]!]) continue;
    mask[pixel] = 1;
    counts[pieceAt[pixel]!]!++;
  }
  const lists = Array.from(counts, (count) => new Int32Array(count));
  for (let pixel = 0; pixel < mask.length; pixel++) {
    if (mask[pixel]) lists[pieceAt[pixel]!]![--counts[pieceAt[pixel]!]!] = pixel;
  }
  return { mask, pixelsByPiece: lists.filter((pixels) => pixels.length > 0) };
}

export function describeScene(stage: Stage, raster: Raster, skin: VisibleSkin, defects: DefectMap): SceneTruth {
  const { camera, pieceAt, hiddenPixels, projections } = raster;
  const visible = new Int32Array(stage.pieces.length + 1);
  let defectPixels = 0;
  for (let pixel = 0; pixel < pieceAt.length; pixel++) {
    if (pieceAt[pixel] === 0) continue;
    visible[pieceAt[pixel]!]!++;
    if (defects.types[pixel]) defectPixels++;
  }
  const skinPixels = skin.pixelsByPiece.reduce((sum, pixels) => sum + pixels.length, 0);
  const cutOff = new Set(projections.filter(({ isCutOff }) => isCutOff).map(({ surface }) => surface.pieceId));
  return {
    width: camera.width,
    height: camera.height,
    focalLength35Mm: stage.focalLength35Mm,
    pieceIds: pieceAt,
    skin: skin.mask,
    defects: defects.types,
    defectPct: skinPixels === 0 ? 0 : (100 * defectPixels) / skinPixels,
    pieces: stage.pieces
      .filter(({ id }) => visible[id]! > 0)
      .map(({ id, shape, pose }) => ({
        id,
        sizeMm: shape.size * pose.scale,
        whole: !cutOff.has(id) && hiddenPixels[id]! <= HIDDEN_SHARE_OF_WHOLE * visible[id]!,
        visiblePixels: visible[id]!,
      })),
    cardOutline: stage.card?.corners.map((corner) => project(camera, corner)) ?? null,
  };
}

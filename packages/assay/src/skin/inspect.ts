import type { Recognition } from '../checks/recognise.ts';
import type { FaultMap } from '../marks.ts';
import { asInput, type Networks } from '../networks.ts';
import { sum } from '../statistics.ts';
import type { CommodityId, DefectType } from '../types.ts';
import { CUT_OUT_PX, type CutOut } from './cut-out.ts';

export interface Inspection extends Recognition {
  faults: FaultMap;
}

/**
 * The network's classes are rot, mould, spot, scar, bruise and shrivel. A class is reported by name only where the
 * model card shows that it is told apart on real photos.
 */
const SKIN_TYPES: readonly DefectType[] = ['rot', 'mould', 'blemish', 'scar', 'blemish', 'blemish'];
const LEAST_CHANCE_TO_NAME = 0.6;
/** Brown, dull or netted skin is natural on these. */
const EARTHY_COMMODITIES: readonly CommodityId[] = ['avocado', 'garlic', 'ginger', 'onion', 'potato'];

/** Maps a piece's faults, averaging over `views` (1, 2 or 4) evenly spaced turns of it. */
export async function inspectPiece(
  networks: Networks,
  commodity: CommodityId,
  piece: CutOut,
  views: number,
): Promise<Inspection> {
  const earthy = { data: Float32Array.of(EARTHY_COMMODITIES.includes(commodity) ? 1 : 0), dims: [1] };
  const faults: Float32Array[] = [];
  const types: Float32Array[] = [];
  const summaries: Float32Array[] = [];
  for (let quarters = 0; quarters < 4; quarters += 4 / views) {
    const pixels = asInput({ ...piece, pixels: turned(piece.pixels, quarters, Buffer.alloc(piece.pixels.length)) });
    const mask = { data: turned(piece.mask, quarters, piece.mask.slice()), dims: [1, CUT_OUT_PX, CUT_OUT_PX] };
    const { patches, summary } = await networks.backbone({ pixels });
    const answer = await networks.skin({ pixels, mask, patches, earthy });
    faults.push(turned(answer.faults.data, (4 - quarters) % 4, answer.faults.data.slice()));
    types.push(answer.types.data);
    summaries.push(summary.data);
  }
  const summary = average(summaries);
  const recognised = await networks.recogniser({ summary: { data: summary, dims: [1, summary.length] } });
  const { width, origin, photoPxPerPx } = piece;
  return {
    faults: { chances: average(faults), width, origin, photoPxPerPx, type: nameFault(average(types)) },
    isProduce: recognised.piece_is_produce.data[0]! > 0.5,
    commodityChances: recognised.commodities.data,
  };
}

function nameFault(chances: Float32Array): DefectType {
  return SKIN_TYPES[chances.findIndex((chance) => chance >= LEAST_CHANCE_TO_NAME)] ?? 'blemish';
}

function average(lists: readonly Float32Array[]): Float32Array {
  return lists.length === 1 ? lists[0]! : lists[0]!.map((_, at) => sum(lists.map((list) => list[at]!)) / lists.length);
}

/** The square turned clockwise, in `target` unless there is no turn. */
function turned<Square extends Uint8Array | Float32Array>(square: Square, quarters: number, target: Square): Square {
  if (quarters === 0) return square;
  const channels = square.length / CUT_OUT_PX ** 2;
  for (let pixel = 0; pixel < CUT_OUT_PX ** 2; pixel++) {
    let from = pixel;
    for (let turn = 0; turn < quarters; turn++) {
      from = (CUT_OUT_PX - 1 - (from % CUT_OUT_PX)) * CUT_OUT_PX + Math.floor(from / CUT_OUT_PX);
    }
    for (let channel = 0; channel < channels; channel++) {
      target[pixel * channels + channel] = square[from * channels + channel]!;
    }
  }
  return target;
}

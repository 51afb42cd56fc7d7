import { asInput, type Networks } from '../networks.ts';
import { type Picture, stretch } from '../picture.ts';
import { mean, sum } from '../statistics.ts';
import { COMMODITY_IDS, type CommodityId } from '../types.ts';

export interface Recognition {
  isProduce: boolean;
  /** In the order of `COMMODITY_IDS`, then one for all other produce. */
  commodityChances: Float32Array;
}

export interface PhotoRecognition extends Recognition {
  /** Whether it resembles any photo of produce that training showed. */
  isFamiliar: boolean;
}

const PHOTO_SUMMARY_PX = 168;
/** Kinds that photos do not tell apart: a green orange or an unripe lemon looks like a lime. */
const LOOK_ALIKES: readonly (readonly CommodityId[])[] = [
  ['lemon', 'lime', 'orange'],
  ['avocado', 'mango', 'papaya'],
  ['bell_pepper', 'chilli'],
];
const LEAST_CHANCE_OF_DECLARED = 0.04;

export async function recognisePhoto(networks: Networks, photo: Picture): Promise<PhotoRecognition> {
  const pixels = asInput(await stretch(photo, PHOTO_SUMMARY_PX, PHOTO_SUMMARY_PX));
  const { summary } = await networks.backbone({ pixels });
  const answer = await networks.recogniser({ summary });
  return {
    isProduce: answer.photo_is_produce.data[0]! > 0.5,
    isFamiliar: answer.familiarity.data[0]! > 0,
    commodityChances: answer.commodities.data,
  };
}

/** An honest seller must not be accused, so the photo as a whole and its pieces must both rule the commodity out. */
export function showsAnother(declared: CommodityId, photo: Recognition, pieces: readonly Recognition[]): boolean {
  const kin = LOOK_ALIKES.find((group) => group.includes(declared)) ?? [declared];
  const chance = ({ commodityChances }: Recognition): number =>
    sum(kin.map((commodity) => commodityChances[COMMODITY_IDS.indexOf(commodity)]!));
  return Math.max(chance(photo), pieces.length > 0 ? mean(pieces.map(chance)) : 0) < LEAST_CHANCE_OF_DECLARED;
}

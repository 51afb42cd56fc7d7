import { CARD_HEIGHT_MM, CARD_WIDTH_MM, cardInks } from '../scale/card.ts';
import { rgb } from './colour.ts';
import { add, dot, subtract, times, type Vec3 } from './maths.ts';
import { panel } from './panel.ts';
import { PLAIN_FINISH, type Print, type Surface } from './surface.ts';

const PAPER_COLOUR = rgb('#ececec');
const PAPER_THICKNESS_MM = 0.1;
/** The share of the paper's light that toner still reflects. */
const INK_FLOOR = 0.025;

export interface LaidCard {
  corners: Vec3[];
  /** From a point of the table to the card's edge; zero on the card. */
  distanceMm: (x: number, y: number) => number;
  surface: (texelsPerMm: number) => Surface;
}

/** The scale card lying on the table, turned by `heading` radians. */
export function layCard(x: number, y: number, heading: number): LaidCard {
  const centre: Vec3 = [x, y, PAPER_THICKNESS_MM];
  const right: Vec3 = [Math.cos(heading), Math.sin(heading), 0];
  const up: Vec3 = [-right[1], right[0], 0];
  const [across, along] = [times(right, CARD_WIDTH_MM), times(up, CARD_HEIGHT_MM)];
  const corner = subtract(centre, times(add(across, along), 0.5));
  return {
    corners: [add(corner, along), add(corner, add(across, along)), add(corner, across), corner],
    distanceMm: (pointX, pointY) => {
      const offset: Vec3 = [pointX - x, pointY - y, 0];
      const beyondSide = Math.abs(dot(offset, right)) - CARD_WIDTH_MM / 2;
      return Math.hypot(Math.max(0, beyondSide), Math.max(0, Math.abs(dot(offset, up)) - CARD_HEIGHT_MM / 2));
    },
    surface: (texelsPerMm) => {
      const finish = { ...PLAIN_FINISH, bump: 0.02, mottle: 0.012, shine: 0.008, coverColour: PAPER_COLOUR };
      return {
        ...panel({ corner, across, along, colour: PAPER_COLOUR, finish, stepMm: 5 }),
        print: printCard(texelsPerMm),
      };
    },
  };
}

/** Each texel takes the exact share of ink that covers it, so edges fall where the design puts them. */
function printCard(texelsPerMm: number): Print {
  const width = Math.round(CARD_WIDTH_MM * texelsPerMm);
  const height = Math.round(CARD_HEIGHT_MM * texelsPerMm);
  const texels = new Float32Array(width * height * 3).fill(1);
  for (const ink of cardInks()) {
    const absorbed = rgb(ink.colour).map((reflected) => (1 - reflected) * (1 - INK_FLOOR));
    const [left, right] = [(ink.x * width) / CARD_WIDTH_MM, ((ink.x + ink.width) * width) / CARD_WIDTH_MM];
    const [top, bottom] = [(ink.y * height) / CARD_HEIGHT_MM, ((ink.y + ink.height) * height) / CARD_HEIGHT_MM];
    for (let y = Math.floor(top); y < bottom; y++) {
      for (let x = Math.floor(left); x < right; x++) {
        const share = (Math.min(x + 1, right) - Math.max(x, left)) * (Math.min(y + 1, bottom) - Math.max(y, top));
        for (let channel = 0; channel < 3; channel++)
          texels[(y * width + x) * 3 + channel]! -= share * absorbed[channel]!;
      }
    }
  }
  return { width, height, texels };
}

import type { CommodityId } from '../types.ts';
import { axisLength, type Ball, type Body, type BodyPlan, ballChain, growBody, widestDiameter } from './body.ts';
import { gingerShape } from './ginger.ts';
import { extentAlong } from './mesh.ts';
import type { Random } from './random.ts';
import { calyx, roots, stalk, type Trimming } from './stems.ts';

/** One piece's form, in units of about its radius. */
export interface Shape {
  skins: Pick<Body, 'mesh' | 'grooveAt'>[];
  trimmings: Trimming[];
  balls: Ball[];
  /** What a grader would measure on it: the widest diameter across its axis, or its length without the stalk. */
  size: number;
}

/** Makes a body with enough vertices for the picture. `slenderness` shifts them from around it to along it. */
export type Grow = (plan: BodyPlan, slenderness?: number) => Body;

export function growShape(commodity: CommodityId, columns: number, random: Random): Shape {
  const grow: Grow = (plan, slenderness = 1) => {
    return growBody(plan, Math.round(columns / slenderness) + 1, Math.round(0.72 * columns * slenderness), random);
  };
  return SHAPES[commodity](grow, random);
}

const SPHERE = {
  radii: [0, 0.383, 0.71, 0.924, 1, 0.924, 0.71, 0.383, 0],
  heights: [-1, -0.924, -0.71, -0.383, 0, 0.383, 0.71, 0.924, 1],
};

const SHAPES: Record<CommodityId, (grow: Grow, random: Random) => Shape> = {
  apple: (grow, random) => {
    const body = grow({
      radii: [0, 0.13, 0.32, 0.57, 0.82, 0.97, 1, 0.89, 0.65, 0.39, 0.17, 0],
      heights: [-0.72, -0.8, -0.89, -0.81, -0.52, -0.1, 0.28, 0.63, 0.86, 0.87, 0.73, 0.56],
      stretch: random.between(0.94, 1.06),
      lumps: 0.045,
      lobes: { count: 5, depths: [0, 0.05, 0.025, 0.01, 0.02, 0], lifts: [0, 0.04, 0, 0, 0.015, 0], softness: 1 },
    });
    const plan = { length: random.between(0.42, 0.62), radii: [0.035, 0.03, 0.032, 0.05], curl: 0.55 };
    return round(body, 0.95, [stalk(body, { ...plan, colours: ['#4d4a1c', '#5c4020', '#70522c'] }, random)]);
  },
  avocado: (grow, random) => {
    const body = grow({
      radii: [0, 0.42, 0.78, 0.98, 0.97, 0.8, 0.62, 0.48, 0.28, 0],
      heights: [-1.25, -1.16, -0.88, -0.45, 0.02, 0.48, 0.9, 1.25, 1.48, 1.52],
      stretch: random.between(0.9, 1.08),
      flatness: random.between(0.95, 1),
      lumps: 0.04,
      sway: [0, 0, 0, random.within(0.18)],
    });
    return long(body, ballChain(body, 3, 0.37, 0.7), [button(body, 0.1, ['#5a4a22', '#9a8650'], random)]);
  },
  banana: (grow, random) => {
    const body = grow(
      {
        radii: [0, 0.26, 0.5, 0.84, 0.97, 1, 1, 1, 0.98, 0.92, 0.66, 0.34, 0.28, 0.32, 0],
        heights: [-5.3, -5.25, -4.9, -4.2, -3.2, -2, -0.7, 0.6, 1.8, 3, 4, 4.6, 5.2, 5.75, 5.8],
        stretch: random.between(0.94, 1.08),
        lumps: 0.02,
        lobes: { count: 5, depths: [-0.2, -0.14, -0.11, -0.14, -0.24], softness: 0.1 },
        bend: random.between(0.11, 0.17),
      },
      1.25,
    );
    return { ...long(body, ballChain(body, 9, 0.19, 0.72), []), size: axisLength(body) };
  },
  bell_pepper: (grow, random) => {
    const taper = random.between(0.68, 0.9);
    const body = grow({
      radii: [0, 0.2 * taper, 0.55 * taper, 0.88 * taper, 0.45 + 0.5 * taper, 0.98, 1.04, 0.98, 0.74, 0.42, 0.2, 0],
      heights: [-1.12, -1.2, -1.36, -1.15, -0.62, -0.02, 0.55, 1, 1.26, 1.2, 1.04, 1],
      stretch: random.between(0.92, 1.15),
      lumps: 0.08,
      dents: 0.018,
      lobes: {
        count: random.pick([3, 4, 4]),
        depths: [0.1, 0.3, 0.2, 0.17, 0.2, 0.1],
        lifts: [0, -0.22, -0.02, 0.02, 0.16, 0],
        softness: 0.22,
      },
    });
    const colours = ['#35591a', '#4f7d24', '#5c8a2c', '#9aa862'];
    const stem = stalk(
      body,
      { length: 0.8, radii: [0.3, 0.15, 0.115, 0.11, 0.14], curl: 0.5, colours, ribs: 0.09 },
      random,
    );
    const cap = calyx(body, { sepals: 7, reach: 0.19, width: 0.19, lift: 0, colours: ['#3b6419', '#44701e'] }, random);
    const [low, high] = extentAlong(body.mesh, [0, 0, 1]);
    const balls: Ball[] = [
      { centre: [0, 0, 0.42], radius: 0.97 },
      { centre: [0, 0, -0.55], radius: 0.82 },
    ];
    return { ...long(body, balls, [stem, ...cap]), size: high - low };
  },
  black_pepper: (grow, random) =>
    round(grow({ ...SPHERE, stretch: random.between(0.88, 1.05), lumps: 0.1, dents: 0.1 }), 0.93, []),
  chilli: (grow, random) => {
    const body = grow(
      {
        radii: [0, 0.2, 0.45, 0.68, 0.85, 0.95, 1, 1, 0.92, 0.62, 0],
        heights: [-5.6, -5.35, -4.4, -3.1, -1.6, 0, 1.6, 3.1, 4.3, 4.9, 5],
        stretch: random.between(0.9, 1.15),
        flatness: 0.92,
        lumps: 0.1,
        dents: 0.025,
        bend: random.between(0.02, 0.11),
        sway: [random.within(0.7), 0, random.within(0.15), 0, 0],
      },
      1.5,
    );
    const colours = ['#3f661c', '#4e7a24', '#62862e', '#7c8a44'];
    const stem = stalk(
      body,
      { length: 2.8, radii: [0.78, 0.3, 0.17, 0.15, 0.14, 0.15, 0.2], curl: 0.45, colours },
      random,
    );
    return { ...long(body, ballChain(body, 8, 0.2, 0.8), [stem]), size: axisLength(body) };
  },
  garlic: (grow, random) => {
    const body = grow({
      radii: [0, 0.24, 0.55, 0.88, 1.03, 0.93, 0.62, 0.3, 0.16, 0.12, 0],
      heights: [-0.62, -0.66, -0.72, -0.52, -0.1, 0.32, 0.62, 0.82, 1.05, 1.3, 1.32],
      stretch: random.between(0.92, 1.08),
      lumps: 0.07,
      dents: 0.012,
      lobes: { count: random.pick([7, 8, 9, 10]), depths: [0, 0.1, 0.12, 0.12, 0.1, 0.2], softness: 0.12 },
      sway: [0, 0, 0, 0, 0, random.within(0.12)],
    });
    return round(body, 0.88, roots(body, 0.22, random));
  },
  ginger: gingerShape,
  lemon: (grow, random) => {
    const body = grow({
      radii: [0, 0.13, 0.26, 0.58, 0.88, 1, 0.92, 0.66, 0.33, 0.15, 0],
      heights: [-1.42, -1.36, -1.2, -0.98, -0.55, 0, 0.52, 0.94, 1.17, 1.27, 1.28],
      stretch: random.between(0.92, 1.06),
      flatness: random.between(0.96, 1),
      lumps: 0.04,
      dents: 0.008,
    });
    return long(body, twoBalls(0.25, 0.95), [button(body, 0.07, ['#6d7a2a', '#8d8a4a'], random)]);
  },
  lime: (grow, random) => {
    const body = grow({
      radii: [0, 0.12, 0.42, 0.76, 0.96, 0.99, 0.84, 0.52, 0.18, 0],
      heights: [-1.17, -1.11, -0.99, -0.71, -0.3, 0.15, 0.6, 0.93, 1.08, 1.08],
      stretch: random.between(0.95, 1.07),
      flatness: random.between(0.97, 1),
      lumps: 0.035,
    });
    return round(body, 1, [button(body, 0.065, ['#5d6d26', '#a59c62'], random)]);
  },
  mango: (grow, random) => {
    const body = grow({
      radii: [0, 0.32, 0.66, 0.9, 1, 0.97, 0.78, 0.42, 0],
      heights: [-1.35, -1.25, -0.93, -0.48, 0.02, 0.5, 0.95, 1.22, 1.26],
      stretch: random.between(0.94, 1.1),
      flatness: random.between(0.85, 0.93),
      lumps: 0.035,
      sway: [0.24, 0.02, -0.06, -0.02, 0.14],
    });
    return long(body, twoBalls(0.33, 0.9), [button(body, 0.06, ['#55541f', '#6b5330'], random)]);
  },
  onion: (grow, random) => {
    const body = grow({
      radii: [0, 0.2, 0.56, 0.87, 1, 0.91, 0.62, 0.3, 0.13, 0.075, 0],
      heights: [-0.88, -0.88, -0.76, -0.46, -0.02, 0.4, 0.72, 0.9, 1.06, 1.28, 1.34],
      stretch: random.between(0.92, 1.08),
      lumps: 0.04,
      lobes: { count: 6, depths: [0, 0.004, 0.004, 0.004, 0.02, 0.3, 0.6], softness: 0.5 },
      sway: [0, 0, 0, 0, 0, 0, 0, random.within(0.14)],
    });
    return round(body, 0.95, roots(body, 0.15, random));
  },
  orange: (grow, random) => {
    const body = grow({
      radii: [0, 0.38, 0.71, 0.93, 1, 0.93, 0.72, 0.42, 0.16, 0],
      heights: [-0.97, -0.91, -0.7, -0.37, 0, 0.37, 0.69, 0.9, 0.95, 0.93],
      stretch: random.between(0.96, 1.05),
      lumps: 0.025,
      dents: 0.005,
      lobes: { count: 7, depths: [0, 0, 0, 0, 0.004], lifts: [0, 0, 0, 0, 0, 0, 0, 0, 0.018, 0], softness: 0.4 },
    });
    const star = calyx(
      body,
      { sepals: 5, reach: 0.075, width: 0.045, lift: 0, colours: ['#66772a', '#59702a'] },
      random,
    );
    return round(body, 0.99, [button(body, 0.045, ['#66772a', '#a39c60'], random), ...star]);
  },
  papaya: (grow, random) => {
    const body = grow({
      radii: [0, 0.26, 0.66, 0.93, 1, 0.92, 0.76, 0.63, 0.5, 0.28, 0],
      heights: [-1.68, -1.58, -1.3, -0.85, -0.35, 0.15, 0.62, 1.05, 1.42, 1.62, 1.6],
      stretch: random.between(0.92, 1.1),
      lumps: 0.035,
      lobes: { count: 5, depths: [0.14, 0.05, 0.03, 0.03, 0.05], softness: 0.5 },
      sway: [0, 0, 0, random.within(0.12)],
    });
    return long(body, ballChain(body, 3, 0.33, 0.72), [button(body, 0.13, ['#66702c', '#80704a'], random)]);
  },
  potato: (grow, random) => {
    const stretch = random.between(1.2, 1.6);
    const body = grow({
      radii: [0, 0.46, 0.79, 0.96, 1, 0.95, 0.77, 0.43, 0],
      heights: SPHERE.heights,
      stretch,
      flatness: random.between(0.78, 0.92),
      lumps: 0.11,
      dents: 0.028,
      bend: random.within(0.14),
    });
    return long(body, twoBalls(stretch - 0.9, 0.88), []);
  },
  tomato: (grow, random) => {
    const body = grow({
      radii: [0, 0.36, 0.72, 0.95, 1, 0.88, 0.62, 0.34, 0.14, 0],
      heights: [-0.83, -0.79, -0.58, -0.22, 0.16, 0.53, 0.76, 0.79, 0.72, 0.69],
      stretch: random.between(0.95, 1.08),
      lumps: 0.035,
      lobes: {
        count: random.pick([5, 6, 7]),
        depths: [0, 0.004, 0.02, 0.035, 0],
        lifts: [0, 0, 0, 0, 0.03, 0.05, 0],
        softness: 0.45,
      },
    });
    const colours = ['#55782a', '#41661f', '#35521a'];
    const stem = stalk(
      body,
      { length: 0.3, radii: [0.1, 0.055, 0.05, 0.065], curl: 0.5, colours: ['#41661f', '#5c7f2e', '#93a05a'] },
      random,
    );
    const star = calyx(body, { sepals: random.pick([5, 6]), reach: 0.32, width: 0.07, lift: 0.22, colours }, random);
    return round(body, 0.93, [stem, ...star]);
  },
};

function round(body: Body, ballRadius: number, trimmings: Trimming[]): Shape {
  return long(body, [{ centre: [0, 0, 0], radius: ballRadius }], trimmings);
}

function long(body: Body, balls: Ball[], trimmings: Trimming[]): Shape {
  return { skins: [body], trimmings, balls, size: widestDiameter(body.mesh) };
}

function twoBalls(offset: number, radius: number): Ball[] {
  return [-offset, offset].map((z) => ({ centre: [0, 0, z], radius }));
}

/** What is left of a stalk that was cut flush. */
function button(body: Body, radius: number, colours: readonly string[], random: Random): Trimming {
  return stalk(body, { length: 0.9 * radius, radii: [1.3 * radius, radius, 0.8 * radius], curl: 0, colours }, random);
}

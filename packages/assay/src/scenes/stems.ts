import type { Body } from './body.ts';
import { type Rgb, rgb } from './colour.ts';
import { add, mix, spline, type Vec3 } from './maths.ts';
import { type Mesh, tubeMesh } from './mesh.ts';
import type { Random } from './random.ts';

/** A part of a piece that is not skin: a stalk, a sepal or a root. Its colours run from base to tip. */
export interface Trimming {
  mesh: Mesh;
  colours: readonly Rgb[];
}

interface StalkPlan {
  length: number;
  /** From base to tip. */
  radii: readonly number[];
  /** How far the tip may stray sideways, as a share of the length. */
  curl: number;
  colours: readonly string[];
  ribs?: number;
}

/** Grows out of the stem end, in line with the body's axis. */
export function stalk(body: Body, { length, radii, curl, colours, ribs = 0 }: StalkPlan, random: Random): Trimming {
  const base = body.pointAt(0, 1);
  const angle = random.angle();
  const stray = curl * random.between(0.4, 1);
  const inside = body.axisAt(0.7).centre;
  const slope = base[2] - inside[2] > 1 ? (base[0] - inside[0]) / (base[2] - inside[2]) : 0;
  const path = (share: number): Vec3 => {
    const along = (share - 0.06) * length;
    const aside = stray * length * share * share;
    return add(base, [along * slope + aside * Math.cos(angle), 0.5 * aside * Math.sin(angle), along]);
  };
  const radius = (share: number, around: number): number => spline(radii, share) * (1 + ribs * Math.cos(6 * around));
  return { mesh: tubeMesh({ path, radius, side: [0, 1, 0] }, ribs > 0 ? 19 : 9, 9), colours: colours.map(rgb) };
}

interface CalyxPlan {
  sepals: number;
  /** How far down the body they reach, as a share of its outline. */
  reach: number;
  width: number;
  /** How high their tips may curl off the skin. */
  lift: number;
  colours: readonly string[];
}

/** A star of sepals that lie on the skin around the stem end. */
export function calyx(body: Body, { sepals, reach, width, lift, colours }: CalyxPlan, random: Random): Trimming[] {
  const first = random.next();
  return Array.from({ length: sepals }, (_, sepal) => {
    const u = first + (sepal + random.within(0.18)) / sepals;
    const [twist, length, curl] = [random.within(0.05), random.between(0.75, 1.1), lift * random.next() ** 2];
    const path = (share: number): Vec3 => {
      const onSkin = body.pointAt(u + twist * share * share, mix(0.995, 1 - reach * length, share));
      return add(onSkin, [0, 0, 0.3 * width + curl * share ** 3]);
    };
    const radius = (share: number): number => width * spline([0.8, 1, 0.8, 0.5, 0.08], share);
    return { mesh: tubeMesh({ path, radius, side: [0, 0, 1], thickness: 0.3 }, 7, 8), colours: colours.map(rgb) };
  });
}

/** The trimmed roots under an onion or a head of garlic. */
export function roots(body: Body, spread: number, random: Random): Trimming[] {
  const base = body.pointAt(0, 0);
  return Array.from({ length: 12 }, () => {
    const angle = random.angle();
    const [from, length] = [spread * random.between(0.1, 0.8), random.between(0.05, 0.13)];
    const path = (share: number): Vec3 => {
      const out = from + length * share * share;
      return add(base, [out * Math.cos(angle), out * Math.sin(angle), 0.04 - length * share - 0.03]);
    };
    const side: Vec3 = [-Math.sin(angle), Math.cos(angle), 0];
    const mesh = tubeMesh({ path, radius: (share) => mix(0.035, 0.014, share), side }, 5, 3);
    return { mesh, colours: [rgb('#8a6b45'), rgb('#d2bc94')] };
  });
}

import { CARD_HEIGHT_MM, CARD_WIDTH_MM } from '../scale/card.ts';
import { aimCamera, type Camera, distanceForField, pointAtHeight, project } from './camera.ts';
import { CRATE_KINDS, crate } from './crate.ts';
import { HABITS } from './habits.ts';
import type { Walls } from './lighting.ts';
import { clamp, dot, subtract, type Vec3 } from './maths.ts';
import type { SceneOptions } from './options.ts';
import { type Packing, pileUp, type Stock, spreadOut } from './packing.ts';
import { type LaidCard, layCard } from './printed-card.ts';
import type { Random } from './random.ts';
import { growShape } from './shapes.ts';
import type { Sphere } from './spheres.ts';
import type { Surface } from './surface.ts';

/** Where everything is, before any of it is coloured. */
export interface Stage extends Packing {
  camera: Camera;
  focalLength35Mm: number;
  props: Surface[];
  walls: Walls | null;
  card: LaidCard | null;
}

const DEFAULT_WIDTH_PX = 1280;
const MAIN_LENSES_MM = [24, 26, 27, 28];
const CLOSE_UP_LENSES_MM = [40, 48, 52];
const SHAPES_PER_SCENE = 7;
const PX_PER_MESH_EDGE = 11;
const MOST_PEPPERCORNS = 2400;

export function stageScene(options: SceneOptions, random: Random): Stage {
  return options.layout === 'crate' ? stageCrate(options, random) : stageTray(options, random);
}

function stageTray(options: SceneOptions, random: Random): Stage {
  const isBulk = options.commodity === 'black_pepper';
  const { areaMm2 } = pieceSize(options);
  const count = options.count ?? Math.round(clamp(68_000 / areaMm2, 6, 18) * random.between(0.9, 1.15));
  const hasCard = options.card ?? true;
  const cardMm2 = hasCard ? 1.9 * CARD_WIDTH_MM * CARD_HEIGHT_MM : 0;
  const roomMm2 = count * areaMm2 * (options.commodity === 'banana' || options.commodity === 'chilli' ? 4.2 : 2.7);
  const fieldMm = isBulk ? (hasCard ? 330 : 210) : Math.sqrt(((roomMm2 + cardMm2) * 4) / 3) + 40;
  const focalLength35Mm = random.pick(MAIN_LENSES_MM);
  const camera = aimCamera({
    ...frame(options),
    focalLength35Mm,
    target: [0, 0, 0],
    distanceMm: options.distanceMm ?? distanceForField(fieldMm, focalLength35Mm),
    tiltDeg: options.tiltDeg ?? random.between(2, 13),
    headingDeg: random.within(7),
  });
  const card = hasCard ? placeCard(camera, isBulk, random) : null;
  const stock = stockFor(options, camera, 0, random);
  const halfWidthMm = (camera.position[2] * camera.width) / camera.focalPx / 2;
  const away = card ? -Math.sign(card.corners[0]![0] + card.corners[2]![0]) : 0;
  const area = { x: 0.1 * away * halfWidthMm, y: 0, halfWidthMm: 1.1 * halfWidthMm, halfDepthMm: 0.9 * halfWidthMm };
  const allows = (sphere: Sphere): boolean => isInFrame(camera, sphere) && leavesCardClear(camera, card, sphere);
  const packing = isBulk
    ? heap(stock, 0.42 * away * halfWidthMm, (card ? 0.46 : 0.62) * halfWidthMm, allows, random)
    : spreadOut(stock, { count, area, spacing: options.spacing ?? 0.14, allows }, random);
  const props = card ? [card.surface(clamp((1.3 * camera.focalPx) / camera.position[2], 1, 8))] : [];
  return { pieces: packing.pieces, spheres: packing.spheres, camera, focalLength35Mm, props, walls: null, card };
}

function stageCrate(options: SceneOptions, random: Random): Stage {
  const isBulk = options.commodity === 'black_pepper';
  const { areaMm2, widthMm } = pieceSize(options);
  const isSlender = widthMm ** 2 < areaMm2 / 3;
  const fieldMm = isBulk ? 17 * widthMm : Math.sqrt(areaMm2) * (isSlender ? 6 : 5.2) * random.between(0.92, 1.1);
  const layers = isBulk ? 3 : isSlender ? 3.4 : 2.5;
  const walls = {
    halfWidthMm: (isBulk ? 0.64 : 0.53) * fieldMm,
    halfDepthMm: (isBulk ? 0.54 : 0.42) * fieldMm,
    heightMm: (isSlender ? 3.2 : 2) * Math.min(widthMm, 0.18 * fieldMm),
  };
  const focalLength35Mm = random.pick(CLOSE_UP_LENSES_MM);
  const camera = aimCamera({
    ...frame(options),
    focalLength35Mm,
    target: [random.within(0.03 * fieldMm), random.within(0.02 * fieldMm), 1.1 * walls.heightMm],
    distanceMm: options.distanceMm ?? distanceForField(fieldMm, focalLength35Mm),
    tiltDeg: options.tiltDeg ?? random.between(10, 22),
    headingDeg: random.within(7),
  });
  const floorAt = (x: number, y: number, radius: number): number | null => {
    return Math.abs(x) + radius > walls.halfWidthMm || Math.abs(y) + radius > walls.halfDepthMm ? null : 2;
  };
  const count = Math.round((0.8 * layers * 4 * walls.halfWidthMm * walls.halfDepthMm) / areaMm2);
  const pile = { count, area: { x: 0, y: 0, ...walls }, floorAt, tries: isBulk ? 40 : isSlender ? 120 : 400 };
  const { pieces, spheres } = pileUp(stockFor(options, camera, walls.heightMm, random), pile, random);
  const props = crate(options.crate ?? random.pick(['wood', 'wood', ...CRATE_KINDS]), walls, random);
  return { pieces, spheres, camera, focalLength35Mm, props, walls, card: null };
}

function frame({ width = DEFAULT_WIDTH_PX }: SceneOptions): { width: number; height: number } {
  return { width, height: Math.round((width * 3) / 4) };
}

function pieceSize({ commodity, sizeMm }: SceneOptions): { sizeMm: number; widthMm: number; areaMm2: number } {
  const { typicalSizeMm, footprint } = HABITS[commodity];
  const size = sizeMm ?? typicalSizeMm;
  return { sizeMm: size, widthMm: size * footprint[0], areaMm2: size * size * footprint[0] * footprint[1] };
}

function stockFor(options: SceneOptions, camera: Camera, heightMm: number, random: Random): Stock {
  const habit = HABITS[options.commodity];
  const { sizeMm, widthMm } = pieceSize(options);
  const girthPx = (Math.PI * widthMm * camera.focalPx) / (camera.position[2] - heightMm);
  const columns = Math.round(clamp(girthPx / PX_PER_MESH_EDGE, sizeMm < 10 ? 9 : 28, 50) * habit.intricacy);
  const shapes = Array.from({ length: SHAPES_PER_SCENE }, () => growShape(options.commodity, columns, random));
  return { shapes, habit, sizeMm };
}

/** Slides the card from the middle towards one side of the picture, as far as it stays in view. */
function placeCard(camera: Camera, isMidway: boolean, random: Random): LaidCard {
  const isUpright = isMidway || random.chance(0.4);
  const heading = (isUpright ? Math.PI / 2 : 0) + random.within(0.1);
  const row = isMidway ? 0.5 : random.pick([1, 1, 0.75, 0]);
  const [x, y] = pointAtHeight(camera, random.pick([0, camera.width]), row * camera.height, 0);
  const marginPx = 0.025 * camera.width;
  for (let share = 1; share > 0; share -= 0.02) {
    const card = layCard(x * share, y * share, heading);
    if (card.corners.every((corner) => isInView(camera, corner, marginPx))) return card;
  }
  return layCard(0, 0, heading);
}

function isInView(camera: Camera, point: Vec3, marginPx: number): boolean {
  const { x, y } = project(camera, point);
  return Math.min(x, y, camera.width - x, camera.height - y) > marginPx;
}

function isInFrame(camera: Camera, { x, y, z, radius }: Sphere): boolean {
  const depthMm = dot(subtract([x, y, z], camera.position), camera.forward);
  return isInView(camera, [x, y, z], (1.5 * radius * camera.focalPx) / depthMm + 0.01 * camera.width);
}

/** A piece must neither lie on the card nor stand between it and the camera. */
function leavesCardClear(camera: Camera, card: LaidCard | null, { x, y, z, radius }: Sphere): boolean {
  if (!card) return true;
  const seen = project(camera, [x, y, z]);
  const [behindX, behindY] = pointAtHeight(camera, seen.x, seen.y, 0);
  return Math.min(card.distanceMm(x, y), card.distanceMm(behindX, behindY)) > 1.45 * radius;
}

/** A low mound of grains with a ragged rim, and a few that rolled away. */
function heap(stock: Stock, x: number, radiusMm: number, allows: (sphere: Sphere) => boolean, random: Random): Packing {
  const phase = random.angle();
  const floorAt = (pointX: number, y: number, radius: number): number | null => {
    const rimMm = radiusMm * (1 + 0.06 * Math.sin(3 * Math.atan2(y, pointX - x) + phase));
    const isInside = Math.hypot(pointX - x, y / 1.15) < rimMm;
    return isInside && allows({ x: pointX, y, z: radius, radius, density: 1, pieceId: 0 }) ? 0 : null;
  };
  const count = Math.min(MOST_PEPPERCORNS, Math.round(9 * (radiusMm / stock.sizeMm) ** 2));
  const area = { x, y: 0, halfWidthMm: 1.1 * radiusMm, halfDepthMm: 1.25 * radiusMm };
  return pileUp(stock, { count, area, floorAt, tries: 30 }, random);
}

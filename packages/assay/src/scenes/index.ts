import sharp from 'sharp';
import { smoothSilhouettes } from './antialias.ts';
import { BACKDROPS, tableTop } from './backdrops.ts';
import type { Rgb } from './colour.ts';
import { placeDefects } from './defects.ts';
import { HABITS } from './habits.ts';
import { type Lighting, occluderGrid } from './lighting.ts';
import { RADIANS_PER_DEGREE } from './maths.ts';
import type { SceneOptions } from './options.ts';
import { dresser, overallColour } from './piece.ts';
import { shadePixels } from './pixel-shading.ts';
import { Random } from './random.ts';
import { rasterise } from './raster.ts';
import { skinOf } from './skins.ts';
import { type Stage, stageScene } from './staging.ts';
import { describeScene, type SceneTruth, visibleSkin } from './truth.ts';

export { SCENE_DEFECT_TYPES, type SceneDefectType } from './defects.ts';
export type { SceneOptions } from './options.ts';
export type { PieceTruth, SceneTruth } from './truth.ts';

export interface Scene {
  jpeg: Buffer;
  truth: SceneTruth;
}

const JPEG_QUALITY = 88;

/** Draws a photograph of produce, together with the exact truth about it. The same options give the same picture. */
export async function renderScene(options: SceneOptions): Promise<Scene> {
  const { commodity } = options;
  const random = new Random(options.seed);
  const stage = stageScene(options, random.fork());
  const skin = skinOf(commodity, options.ripeness, options.variety);
  const seededBackdrop = random.pick(BACKDROPS);
  const backdrop = options.backdrop === undefined ? seededBackdrop : BACKDROPS.at(options.backdrop % BACKDROPS.length)!;

  // The last pieces lie on top. Drawing them first spares the work of overwriting what they hide.
  const produce = stage.pieces.toReversed().flatMap(dresser(skin, random.fork()));
  const raster = rasterise(
    [...produce, ...stage.props, ...tableTop(backdrop, stage.camera, random.fork())],
    stage.camera,
  );
  const visible = visibleSkin(raster, stage.pieces.length);
  const order = {
    share: (options.defectPct ?? 0) / 100,
    types: options.defectTypes ?? HABITS[commodity].defectTypes,
    takesWholePieces: commodity === 'black_pepper',
  };
  const defects = placeDefects(raster, visible.pixelsByPiece, order, random.fork());

  const lighting = lightScene(options, stage, overallColour(skin), backdrop.colour, random.fork());
  const pixels = shadePixels(raster, lighting, defects);
  smoothSilhouettes(pixels, raster);
  return { jpeg: await encode(pixels, stage, options.blurPx), truth: describeScene(stage, raster, visible, defects) };
}

function lightScene(
  options: SceneOptions,
  stage: Stage,
  produceColour: Rgb,
  tableColour: Rgb,
  random: Random,
): Lighting {
  const { exposure = 1, colourCast = [1, 1, 1] } = options;
  const bearing = (90 + random.pick([-1, 1]) * random.between(35, 85)) * RADIANS_PER_DEGREE;
  const elevation = random.between(50, 62) * RADIANS_PER_DEGREE;
  const light = (level: number, warmth: number): Rgb => {
    const gain = level * exposure;
    return [gain * (1 + warmth) * colourCast[0], gain * colourCast[1], gain * (1 - warmth) * colourCast[2]];
  };
  return {
    toWindow: [Math.cos(bearing) * Math.cos(elevation), Math.sin(bearing) * Math.cos(elevation), Math.sin(elevation)],
    windowLight: light(stage.walls ? 0.78 : 0.6, 0.03),
    roomLight: light(stage.walls ? 0.56 : 0.52, -0.03),
    produceColour,
    groundColour: stage.walls ? produceColour : tableColour,
    occluders: occluderGrid(stage.spheres),
    walls: stage.walls,
  };
}

function encode(pixels: Uint8Array, { camera, focalLength35Mm }: Stage, blurPx: number | undefined): Promise<Buffer> {
  const image = sharp(pixels, { raw: { width: camera.width, height: camera.height, channels: 3 } });
  // A lens blurs light, not sRGB values.
  if (blurPx) image.pipelineColourspace('scrgb').blur({ sigma: blurPx, precision: 'float', minAmplitude: 0.01 });
  return image
    .withExif({ IFD2: { FocalLengthIn35mmFilm: String(focalLength35Mm) } })
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}

import type { Camera } from './camera.ts';
import { TONE_CURVE, TONE_STEPS_PER_UNIT } from './colour.ts';
import type { DefectMap } from './defects.ts';
import { type Fragments, forEachBatch } from './fragments.ts';
import type { Lighting } from './lighting.ts';
import { dot, mix, times } from './maths.ts';
import { Random } from './random.ts';
import type { Raster } from './raster.ts';
import { applyDefects, applyFinish, applyPrint, SHINE, SLOPE } from './texturing.ts';
import { AMBIENT, COLOUR, GLINT, glintAxes, INCIDENCE, SHEEN, VERTEX_VALUES, WINDOW } from './vertex-shading.ts';

/** Light creeps this far around a body, because the window is large and skin is translucent. */
const LIGHT_WRAP = 0.22;
const sensor = new Random(3);
const NOISE_BITS = 12;
const NOISY_GAINS = Float32Array.from(
  { length: 2 ** NOISE_BITS },
  () => TONE_STEPS_PER_UNIT * (1 + 0.012 * sensor.normal()),
);

/** Colours every pixel of a raster. Returns sRGB, three bytes a pixel. */
export function shadePixels(raster: Raster, lighting: Lighting, defects: DefectMap): Uint8Array {
  const picture = new Uint8Array(raster.surfaceAt.length * 3);
  const mostVertices = raster.projections.reduce((most, { screen }) => Math.max(most, screen.length / 3), 0);
  const vertices = new Float32Array(mostVertices * VERTEX_VALUES);
  for (const [index, { surface }] of raster.projections.entries()) {
    forEachBatch(raster, index, lighting, vertices, (batch) => {
      if (surface.print) applyPrint(batch, surface.print);
      applyFinish(batch, surface.finish, index * 37);
      if (surface.isSkin) applyDefects(batch, defects);
      expose(picture, batch, surface.finish.gloss, lighting, raster.camera);
    });
  }
  return picture;
}

function expose(
  picture: Uint8Array,
  { count, pixels, values }: Fragments,
  gloss: number,
  lighting: Lighting,
  { right, down, forward }: Camera,
): void {
  const [windowRed, windowGreen, windowBlue] = lighting.windowLight;
  const [roomRed, roomGreen, roomBlue] = lighting.roomLight;
  // The relief tips the surface along the picture's axes; these turn that into a change of incidence and glint.
  const [side, top] = glintAxes(lighting.toWindow, times(forward, -1));
  const [incidenceX, incidenceY] = [dot(right, lighting.toWindow), dot(down, lighting.toWindow)];
  const [sideX, sideY, topX, topY] = [dot(right, side), dot(down, side), dot(right, top), dot(down, top)];
  const sharpness = 1 / mix(0.42, 0.15, gloss) ** 2;
  const hardness = 3 * gloss * gloss;
  const curve = TONE_CURVE;
  const brightest = curve.length - 1;

  for (let fragment = 0; fragment < count; fragment++) {
    const at = fragment * VERTEX_VALUES;
    const slopeX = values[at + SLOPE]!;
    const slopeY = values[at + SLOPE + 1]!;
    const window = values[at + WINDOW]!;
    const incidence = values[at + INCIDENCE]! + slopeX * incidenceX + slopeY * incidenceY + LIGHT_WRAP;
    const lit = window * (incidence + Math.abs(incidence)) * (0.5 / (1 + LIGHT_WRAP));

    const sideways = values[at + GLINT]! + slopeX * sideX + slopeY * sideY;
    const upwards = values[at + GLINT + 1]! + slopeX * topX + slopeY * topY;
    const miss = (0.6 * sideways * sideways + 1.5 * upwards * upwards) * sharpness;
    const glint = (values[at + SHINE]! * window) / (1 + miss * (1 + miss * (1 + hardness * miss * miss)));
    const sheen = values[at + SHINE]! * values[at + SHEEN]!;

    const pixel = pixels[fragment]!;
    const hash = Math.imul(pixel, 0x2c1b3c6d);
    const gain = NOISY_GAINS[Math.imul(hash ^ (hash >>> 15), 0x297a2d39) >>> (32 - NOISE_BITS)]!;
    const red = values[at + COLOUR]! * (values[at + AMBIENT]! + lit * windowRed) + glint * windowRed + sheen * roomRed;
    const green =
      values[at + COLOUR + 1]! * (values[at + AMBIENT + 1]! + lit * windowGreen) +
      glint * windowGreen +
      sheen * roomGreen;
    const blue =
      values[at + COLOUR + 2]! * (values[at + AMBIENT + 2]! + lit * windowBlue) + glint * windowBlue + sheen * roomBlue;
    picture[pixel * 3] = curve[Math.max(0, Math.min((red * gain) | 0, brightest))]!;
    picture[pixel * 3 + 1] = curve[Math.max(0, Math.min((green * gain) | 0, brightest))]!;
    picture[pixel * 3 + 2] = curve[Math.max(0, Math.min((blue * gain) | 0, brightest))]!;
  }
}

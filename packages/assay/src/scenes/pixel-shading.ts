import { TONE_CURVE, TONE_STEPS_PER_UNIT } from './colour.ts';
import { DEFECT_LOOKS, type DefectMap, LOOK_STEPS, LOOK_VALUES } from './defects.ts';
import type { Lighting } from './lighting.ts';
import { clamp, cross, mix, unit } from './maths.ts';
import { Random } from './random.ts';
import { cornerStep, firstCorner, type Raster } from './raster.ts';
import type { Print } from './surface.ts';
import { grainTile, RELIEF_CHANNELS, reliefTile, TILE_TEXELS, texelAt } from './textures.ts';
import {
  AMBIENT,
  COLOUR,
  COVER,
  MESH_UV,
  NORMAL,
  RELIEF_UV,
  ROOM,
  shadeVertex,
  VERTEX_VALUES,
  WINDOW,
} from './vertex-shading.ts';

/** Light creeps this far around a body, because the window is large and skin is translucent. */
const LIGHT_WRAP = 0.22;
const VIGNETTE = 0.16;
/** Keeps texture coordinates positive, so that truncating them rounds down. */
const TEXEL_BIAS = TILE_TEXELS * 1024;
const sensor = new Random(3);
const SENSOR_NOISE = Float32Array.from({ length: 2 ** 15 }, () => 1 + 0.012 * sensor.normal());

/** Colours every pixel of a raster. Returns sRGB, three bytes a pixel. */
export function shadePixels(raster: Raster, lighting: Lighting, defects: DefectMap): Uint8Array {
  const pixels = new Uint8Array(raster.surfaceAt.length * 3);
  const mostVertices = raster.projections.reduce((most, { screen }) => Math.max(most, screen.length / 3), 0);
  const vertices = new Float32Array(mostVertices * VERTEX_VALUES);
  for (let index = 0; index < raster.projections.length; index++) {
    if (shadeVisibleVertices(vertices, raster, index, lighting))
      shadeSurface(pixels, vertices, raster, index, lighting, defects);
  }
  return pixels;
}

function shadeVisibleVertices(vertices: Float32Array, raster: Raster, index: number, lighting: Lighting): boolean {
  const { camera, surfaceAt, triangleAt } = raster;
  const { surface, bounds, screen } = raster.projections[index]!;
  const isVisible = new Uint8Array(screen.length / 3);
  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (let pixel = y * camera.width + bounds.left; pixel < y * camera.width + bounds.right; pixel++) {
      if (surfaceAt[pixel] !== index) continue;
      const corner = firstCorner(triangleAt[pixel]!, surface.mesh);
      const step = cornerStep(triangleAt[pixel]!);
      isVisible[corner] = isVisible[corner + step] = isVisible[corner + step * surface.mesh.columns] = 1;
    }
  }
  for (let vertex = 0; vertex < isVisible.length; vertex++) {
    if (isVisible[vertex]) shadeVertex(vertices, vertex, surface, lighting, camera);
  }
  return isVisible.includes(1);
}

/** This loop runs over a million times a picture, so it works on bare numbers and allocates nothing. */
function shadeSurface(
  pixels: Uint8Array,
  vertices: Float32Array,
  raster: Raster,
  index: number,
  lighting: Lighting,
  defects: DefectMap,
): void {
  const { camera, surfaceAt, triangleAt } = raster;
  const { surface, bounds, screen } = raster.projections[index]!;
  const { finish, mesh, print } = surface;
  const { width, height, right, down, forward, focalPx } = camera;
  const { toWindow, windowLight, roomLight } = lighting;
  const { coverColour, speckColour } = finish;
  const relief = reliefTile(finish.relief);
  const grainTexels = grainTile();
  const hasGrain = finish.grain !== 0 || finish.coverGrain !== 0;
  const grainAcross = finish.grainRepeats[0] * TILE_TEXELS;
  const grainAlong = finish.grainRepeats[1] * TILE_TEXELS;
  const windowSide = unit(cross(toWindow, [0, 0, 1]));
  const windowTop = cross(windowSide, toWindow);
  const sharpness = 1 / mix(0.85, 0.3, finish.gloss) ** 2;
  const edge = finish.gloss ** 2 * 3;
  const vignettePerPx2 = VIGNETTE / ((width * width + height * height) / 4);

  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (let x = bounds.left; x < bounds.right; x++) {
      const pixel = y * width + x;
      if (surfaceAt[pixel] !== index) continue;

      // Weights of the triangle's corners, corrected for perspective.
      const triangle = triangleAt[pixel]!;
      const first = firstCorner(triangle, mesh);
      const second = first + cornerStep(triangle);
      const third = first + cornerStep(triangle) * mesh.columns;
      const ax = screen[first * 3]! - x - 0.5;
      const ay = screen[first * 3 + 1]! - y - 0.5;
      const bx = screen[second * 3]! - x - 0.5;
      const by = screen[second * 3 + 1]! - y - 0.5;
      const cx = screen[third * 3]! - x - 0.5;
      const cy = screen[third * 3 + 1]! - y - 0.5;
      let wa = (bx * cy - by * cx) * screen[first * 3 + 2]!;
      let wb = (cx * ay - cy * ax) * screen[second * 3 + 2]!;
      let wc = (ax * by - ay * bx) * screen[third * 3 + 2]!;
      const perTotal = 1 / (wa + wb + wc);
      wa *= perTotal;
      wb *= perTotal;
      wc *= perTotal;
      const a = first * VERTEX_VALUES;
      const b = second * VERTEX_VALUES;
      const c = third * VERTEX_VALUES;
      const varying = (offset: number): number =>
        vertices[a + offset]! * wa + vertices[b + offset]! * wb + vertices[c + offset]! * wc;

      // The colour of the surface.
      const reliefX = varying(RELIEF_UV) + TEXEL_BIAS;
      const reliefY = varying(RELIEF_UV + 1) + TEXEL_BIAS;
      const texelX = reliefX | 0;
      const texelY = reliefY | 0;
      const t00 = texelAt(texelX, texelY) * RELIEF_CHANNELS;
      const t10 = texelAt(texelX + 1, texelY) * RELIEF_CHANNELS;
      const t01 = texelAt(texelX, texelY + 1) * RELIEF_CHANNELS;
      const t11 = texelAt(texelX + 1, texelY + 1) * RELIEF_CHANNELS;
      const w11 = (reliefX - texelX) * (reliefY - texelY);
      const w10 = reliefX - texelX - w11;
      const w01 = reliefY - texelY - w11;
      const w00 = 1 - w11 - w10 - w01;
      const detail = (channel: number): number =>
        relief[t00 + channel]! * w00 +
        relief[t10 + channel]! * w10 +
        relief[t01 + channel]! * w01 +
        relief[t11 + channel]! * w11;
      const mottle = detail(2);
      let grain = 0;
      if (hasGrain) {
        const across = varying(MESH_UV) * grainAcross;
        const along = varying(MESH_UV + 1) * grainAlong;
        const shift = index * 37 + TEXEL_BIAS;
        grain = sample(
          grainTexels,
          (finish.ringed ? along : across) + shift + mottle,
          (finish.ringed ? across : along) + shift,
        );
      }
      const cover = clamp(varying(COVER) + mottle * finish.coverMottle + grain * finish.coverGrain, 0, 1);
      const speck = detail(3) * finish.specks;
      const tone = 1 + mottle * finish.mottle + grain * finish.grain;
      const covered = cover * cover * (3 - 2 * cover) * (1 - speck) * tone;
      const bare = (1 - speck) * tone - covered;
      let red = varying(COLOUR) * bare + coverColour[0] * covered + speckColour[0] * speck;
      let green = varying(COLOUR + 1) * bare + coverColour[1] * covered + speckColour[1] * speck;
      let blue = varying(COLOUR + 2) * bare + coverColour[2] * covered + speckColour[2] * speck;
      let shine = finish.shine * (1 + 0.25 * mottle + 2 * grain * finish.grain);
      let bump = finish.bump;
      if (print) {
        const u = varying(MESH_UV);
        const v = 1 - varying(MESH_UV + 1);
        red *= samplePrint(print, u, v, 0);
        green *= samplePrint(print, u, v, 1);
        blue *= samplePrint(print, u, v, 2);
      }
      const defect = defects.types[pixel]!;
      if (defect > 0) {
        const look = ((defect - 1) * LOOK_STEPS + defects.depths[pixel]!) * LOOK_VALUES;
        const roughness = DEFECT_LOOKS[look + 4]!;
        const opacity = DEFECT_LOOKS[look + 3]!;
        const added = opacity * (1 + roughness * mottle);
        red = red * (1 - opacity) + DEFECT_LOOKS[look]! * added;
        green = green * (1 - opacity) + DEFECT_LOOKS[look + 1]! * added;
        blue = blue * (1 - opacity) + DEFECT_LOOKS[look + 2]! * added;
        shine *= 1 - opacity * Math.min(1, 2 * roughness);
        bump += 0.3 * opacity * roughness;
      }

      // The light on it.
      const slopeX = detail(0) * bump;
      const slopeY = detail(1) * bump;
      let nx = varying(NORMAL) + right[0] * slopeX + down[0] * slopeY;
      let ny = varying(NORMAL + 1) + right[1] * slopeX + down[1] * slopeY;
      let nz = varying(NORMAL + 2) + right[2] * slopeX + down[2] * slopeY;
      const perLength = 1 / Math.sqrt(nx * nx + ny * ny + nz * nz);
      nx *= perLength;
      ny *= perLength;
      nz *= perLength;
      const window = varying(WINDOW);
      const lit =
        window * Math.max(0, (nx * toWindow[0] + ny * toWindow[1] + nz * toWindow[2] + LIGHT_WRAP) / (1 + LIGHT_WRAP));

      // What it mirrors: the window, a weaker lamp opposite, and the room at a glancing angle.
      const offsetX = x - width / 2;
      const offsetY = y - height / 2;
      const offsetPx2 = offsetX * offsetX + offsetY * offsetY;
      const perRay = 1 / Math.sqrt(offsetPx2 + focalPx * focalPx);
      const vx = (forward[0] * focalPx + right[0] * offsetX + down[0] * offsetY) * perRay;
      const vy = (forward[1] * focalPx + right[1] * offsetX + down[1] * offsetY) * perRay;
      const vz = (forward[2] * focalPx + right[2] * offsetX + down[2] * offsetY) * perRay;
      const facing = Math.max(0, -(vx * nx + vy * ny + vz * nz));
      const rx = vx + 2 * facing * nx;
      const ry = vy + 2 * facing * ny;
      const rz = vz + 2 * facing * nz;
      const toward = rx * toWindow[0] + ry * toWindow[1] + rz * toWindow[2];
      const side = rx * windowSide[0] + ry * windowSide[1];
      const top = rx * windowTop[0] + ry * windowTop[1] + rz * windowTop[2];
      const offWindow = (2 * (1 - toward) + 0.7 * top * top - 0.45 * side * side) * sharpness;
      const offLamp =
        3 * (1 - (rx * windowSide[0] + ry * windowSide[1]) * 0.6 - top * 0.75 - toward * 0.278) * sharpness;
      const glancing = (1 - facing) * (1 - facing);
      const room = varying(ROOM);
      const highlight = (shine * window) / (1 + offWindow * (1 + offWindow * (1 + edge * offWindow * offWindow)));
      const sheen =
        shine * room * (0.5 / (1 + offLamp * offLamp * 4) + (0.02 + 0.9 * glancing * glancing) * clamp(rz + 0.9, 0, 1));

      const gain =
        (1 - offsetPx2 * vignettePerPx2) * SENSOR_NOISE[Math.imul(pixel, 0x9e3779b1) >>> 17]! * TONE_STEPS_PER_UNIT;
      red = red * (varying(AMBIENT) + lit * windowLight[0]) + highlight * windowLight[0] + sheen * roomLight[0];
      green = green * (varying(AMBIENT + 1) + lit * windowLight[1]) + highlight * windowLight[1] + sheen * roomLight[1];
      blue = blue * (varying(AMBIENT + 2) + lit * windowLight[2]) + highlight * windowLight[2] + sheen * roomLight[2];
      pixels[pixel * 3] = develop(red * gain);
      pixels[pixel * 3 + 1] = develop(green * gain);
      pixels[pixel * 3 + 2] = develop(blue * gain);
    }
  }
}

function develop(toneSteps: number): number {
  return TONE_CURVE[clamp(toneSteps | 0, 0, TONE_CURVE.length - 1)]!;
}

function sample(tile: Float32Array, x: number, y: number): number {
  const column = x | 0;
  const row = y | 0;
  const upper = mix(tile[texelAt(column, row)]!, tile[texelAt(column + 1, row)]!, x - column);
  return mix(upper, mix(tile[texelAt(column, row + 1)]!, tile[texelAt(column + 1, row + 1)]!, x - column), y - row);
}

function samplePrint({ width, height, texels }: Print, u: number, v: number, channel: number): number {
  const x = clamp(u * width - 0.5, 0, width - 1.001);
  const y = clamp(v * height - 0.5, 0, height - 1.001);
  const upper = ((y | 0) * width + (x | 0)) * 3 + channel;
  const lower = upper + width * 3;
  const share = x - (x | 0);
  return mix(
    mix(texels[upper]!, texels[upper + 3]!, share),
    mix(texels[lower]!, texels[lower + 3]!, share),
    y - (y | 0),
  );
}

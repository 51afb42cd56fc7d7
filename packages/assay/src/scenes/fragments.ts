import type { Lighting } from './lighting.ts';
import { cornerStep, firstCorner, type Raster } from './raster.ts';
import { shadeVertex, VERTEX_VALUES } from './vertex-shading.ts';

/**
 * A batch of pixels that show one surface. Shading runs over a million times a picture, so each step of it is a short
 * loop over a batch that fits the processor's cache, works on bare numbers and allocates nothing.
 */
export interface Fragments {
  count: number;
  pixels: Int32Array;
  /** `VERTEX_VALUES` for each pixel. */
  values: Float32Array;
}

const BATCH_PIXELS = 256;
const fragments: Fragments = {
  count: 0,
  pixels: new Int32Array(BATCH_PIXELS),
  values: new Float32Array(BATCH_PIXELS * VERTEX_VALUES),
};

/** Hands the visible pixels of one surface to `shade`, a batch at a time. Hidden vertices are never lit. */
export function forEachBatch(
  raster: Raster,
  index: number,
  lighting: Lighting,
  vertices: Float32Array,
  shade: (batch: Fragments) => void,
): void {
  const { camera, surfaceAt, triangleAt } = raster;
  const { surface, bounds, screen } = raster.projections[index]!;
  const isShaded = new Uint8Array(screen.length / 3);
  const flush = (): void => {
    for (let at = 0; at < fragments.count; at++) {
      const triangle = triangleAt[fragments.pixels[at]!]!;
      const first = firstCorner(triangle, surface.mesh);
      const second = first + cornerStep(triangle);
      const third = first + cornerStep(triangle) * surface.mesh.columns;
      if (isShaded[first]! & isShaded[second]! & isShaded[third]!) continue;
      for (const vertex of [first, second, third]) {
        if (!isShaded[vertex]) shadeVertex(vertices, vertex, surface, lighting, camera);
        isShaded[vertex] = 1;
      }
    }
    interpolate(raster, index, vertices);
    shade(fragments);
    fragments.count = 0;
  };
  for (let y = bounds.top; y < bounds.bottom; y++) {
    const end = y * camera.width + bounds.right;
    for (let pixel = y * camera.width + bounds.left; pixel < end; pixel++) {
      if (surfaceAt[pixel] !== index) continue;
      fragments.pixels[fragments.count++] = pixel;
      if (fragments.count === BATCH_PIXELS) flush();
    }
  }
  if (fragments.count > 0) flush();
}

/** Triangles are a few pixels wide, so blending across them needs no correction for perspective. */
function interpolate({ camera, projections, triangleAt }: Raster, index: number, vertices: Float32Array): void {
  const { screen, surface } = projections[index]!;
  const { count, pixels, values } = fragments;
  for (let at = 0; at < count; ) {
    const pixel = pixels[at]!;
    const triangle = triangleAt[pixel]!;
    let run = 1;
    while (at + run < count && pixels[at + run] === pixel + run && triangleAt[pixel + run] === triangle) run++;

    const a = firstCorner(triangle, surface.mesh);
    const b = a + cornerStep(triangle);
    const c = a + cornerStep(triangle) * surface.mesh.columns;
    const row = (pixel / camera.width) | 0;
    const x = pixel - row * camera.width + 0.5 - screen[a * 3]!;
    const y = row + 0.5 - screen[a * 3 + 1]!;
    const bx = screen[b * 3]! - screen[a * 3]!;
    const by = screen[b * 3 + 1]! - screen[a * 3 + 1]!;
    const cx = screen[c * 3]! - screen[a * 3]!;
    const cy = screen[c * 3 + 1]! - screen[a * 3 + 1]!;
    const perArea = 1 / (bx * cy - by * cx);
    const weightB = (x * cy - y * cx) * perArea;
    const weightC = (y * bx - x * by) * perArea;
    const end = (at + run) * VERTEX_VALUES;
    for (let offset = 0; offset < VERTEX_VALUES; offset++) {
      const atA = vertices[a * VERTEX_VALUES + offset]!;
      const toB = vertices[b * VERTEX_VALUES + offset]! - atA;
      const toC = vertices[c * VERTEX_VALUES + offset]! - atA;
      const step = (toB * cy - toC * by) * perArea;
      let value = atA + toB * weightB + toC * weightC;
      for (let slot = at * VERTEX_VALUES + offset; slot < end; slot += VERTEX_VALUES, value += step)
        values[slot] = value;
    }
    at += run;
  }
}

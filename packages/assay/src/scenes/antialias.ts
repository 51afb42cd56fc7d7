import { cornerStep, firstCorner, type Projection, type Raster } from './raster.ts';

/**
 * Smooths every visible silhouette by the exact share of each pixel that it covers. Shading once a pixel and then
 * mending the edges costs a fraction of supersampling.
 */
export function smoothSilhouettes(pixels: Uint8Array, raster: Raster): void {
  const sharp = pixels.slice();
  for (const [index, projection] of raster.projections.entries()) {
    const { facesCamera, surface } = projection;
    const { columns, wraps } = surface.mesh;
    for (let triangle = 0; triangle < facesCamera.length; triangle++) {
      if (!facesCamera[triangle]) continue;
      const step = cornerStep(triangle);
      const a = firstCorner(triangle, surface.mesh);
      const b = a + step;
      const c = a + step * columns;
      const isAtSeam = wraps && a % columns === (step > 0 ? 0 : columns - 1);
      const beside = triangle - step + (isAtSeam ? 2 * step * (columns - 1) : 0);
      if (!facesCamera[triangle + step - 2 * step * columns])
        smoothEdge(pixels, sharp, raster, projection, index, a, b);
      if (!facesCamera[triangle + step]) smoothEdge(pixels, sharp, raster, projection, index, b, c);
      if (!facesCamera[beside]) smoothEdge(pixels, sharp, raster, projection, index, c, a);
    }
  }
}

function smoothEdge(
  pixels: Uint8Array,
  sharp: Uint8Array,
  { camera, surfaceAt, nearness }: Raster,
  { screen }: Projection,
  index: number,
  from: number,
  to: number,
): void {
  const runX = screen[to * 3]! - screen[from * 3]!;
  const runY = screen[to * 3 + 1]! - screen[from * 3 + 1]!;
  const isLevel = Math.abs(runX) > Math.abs(runY);
  const start = screen[from * 3 + (isLevel ? 0 : 1)]!;
  const startAcross = screen[from * 3 + (isLevel ? 1 : 0)]!;
  const run = isLevel ? runX : runY;
  const slope = (isLevel ? runY : runX) / run;
  const stride = isLevel ? camera.width : 1;
  const surfaceComesFirst = isLevel ? runX > 0 : runY < 0;
  const end = Math.min(Math.max(start, start + run), isLevel ? camera.width : camera.height);
  for (let along = Math.max(0, Math.ceil(Math.min(start, start + run) - 0.5)); along + 0.5 < end; along++) {
    const crossing = startAcross + (along + 0.5 - start) * slope;
    const boundary = Math.round(crossing);
    if (boundary < 1 || boundary >= (isLevel ? camera.height : camera.width)) continue;
    const second = boundary * stride + along * (isLevel ? 1 : camera.width);
    const first = second - stride;
    const inside = surfaceComesFirst ? first : second;
    const outside = surfaceComesFirst ? second : first;
    if (surfaceAt[inside] !== index) continue;
    if (surfaceAt[outside] === index && nearness[outside]! > nearness[inside]!) continue;
    const target = (crossing > boundary ? second : first) * 3;
    const source = (crossing > boundary ? first : second) * 3;
    const share = Math.abs(crossing - boundary);
    for (let channel = 0; channel < 3; channel++) {
      const own = sharp[target + channel]! ** 2;
      // Mixing the squares is close to mixing light, as a sensor does.
      pixels[target + channel] = Math.sqrt(own + (sharp[source + channel]! ** 2 - own) * share) + 0.5;
    }
  }
}

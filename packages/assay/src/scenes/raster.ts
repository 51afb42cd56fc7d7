import type { Camera } from './camera.ts';
import type { Mesh } from './mesh.ts';
import type { Surface } from './surface.ts';

const NEAREST_MM = 20;
/** Lets neighbouring triangles overlap by a hair, so that rounding leaves no pinhole between them. */
const SEAM_TOLERANCE = -1e-4;

/** A surface as the camera sees it. Triangles 2v and 2v + 1 fill the grid cell whose first corner is vertex v. */
export interface Projection {
  surface: Surface;
  /** x, y and 1 / depth for each vertex. */
  screen: Float32Array;
  facesCamera: Uint8Array;
  bounds: { left: number; top: number; right: number; bottom: number };
  isCutOff: boolean;
}

/** What each pixel shows. */
export interface Raster {
  camera: Camera;
  projections: Projection[];
  surfaceAt: Uint16Array;
  triangleAt: Int32Array;
  /** 1 / depth in millimetres. */
  nearness: Float32Array;
  pieceAt: Uint16Array;
  /** By piece id: pixels at which something else lies in front of it. */
  hiddenPixels: Uint32Array;
}

export function rasterise(surfaces: readonly Surface[], camera: Camera): Raster {
  const pixels = camera.width * camera.height;
  const raster: Raster = {
    camera,
    projections: surfaces.map((surface) => projectSurface(surface, camera)),
    surfaceAt: new Uint16Array(pixels),
    triangleAt: new Int32Array(pixels),
    nearness: new Float32Array(pixels),
    pieceAt: new Uint16Array(pixels),
    hiddenPixels: new Uint32Array(surfaces.length + 1),
  };
  for (const [index, { bounds }] of raster.projections.entries()) {
    if (bounds.left < bounds.right && bounds.top < bounds.bottom) drawSurface(raster, index);
  }
  return raster;
}

/** A triangle's corners are this vertex, then `step` and `step * columns` further on. */
export function firstCorner(triangle: number, { columns }: Mesh): number {
  return (triangle >> 1) + (triangle & 1) * (columns + 1);
}

export function cornerStep(triangle: number): number {
  return 1 - 2 * (triangle & 1);
}

function projectSurface(surface: Surface, camera: Camera): Projection {
  const { positions } = surface.mesh;
  const { width, height, focalPx, position, right, down, forward } = camera;
  const screen = new Float32Array(positions.length);
  let [minX, minY, maxX, maxY] = [width, height, 0, 0];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset]! - position[0];
    const y = positions[offset + 1]! - position[1];
    const z = positions[offset + 2]! - position[2];
    const nearness = 1 / Math.max(NEAREST_MM, x * forward[0] + y * forward[1] + z * forward[2]);
    const column = width / 2 + (x * right[0] + y * right[1] + z * right[2]) * focalPx * nearness;
    const row = height / 2 + (x * down[0] + y * down[1] + z * down[2]) * focalPx * nearness;
    screen[offset] = column;
    screen[offset + 1] = row;
    screen[offset + 2] = nearness;
    if (column < minX) minX = column;
    if (column > maxX) maxX = column;
    if (row < minY) minY = row;
    if (row > maxY) maxY = row;
  }
  return {
    surface,
    screen,
    facesCamera: new Uint8Array((positions.length / 3) * 2),
    bounds: {
      left: Math.max(0, Math.floor(minX)),
      top: Math.max(0, Math.floor(minY)),
      right: Math.min(width, Math.ceil(maxX)),
      bottom: Math.min(height, Math.ceil(maxY)),
    },
    isCutOff: minX < 0 || minY < 0 || maxX > width || maxY > height,
  };
}

function drawSurface(raster: Raster, index: number): void {
  const { columns, rows } = raster.projections[index]!.surface.mesh;
  for (let row = 0; row < rows - 1; row++) {
    const end = 2 * (row * columns + columns - 1);
    for (let triangle = 2 * row * columns; triangle < end; triangle++) drawTriangle(raster, index, triangle);
  }
}

function drawTriangle(raster: Raster, index: number, triangle: number): void {
  const { screen, facesCamera, surface } = raster.projections[index]!;
  const a = firstCorner(triangle, surface.mesh) * 3;
  const b = a + cornerStep(triangle) * 3;
  const c = a + cornerStep(triangle) * surface.mesh.columns * 3;
  const ax = screen[a]!;
  const ay = screen[a + 1]!;
  const bx = screen[b]! - ax;
  const by = screen[b + 1]! - ay;
  const cx = screen[c]! - ax;
  const cy = screen[c + 1]! - ay;
  const area = bx * cy - by * cx;
  if (area >= 0) return;
  facesCamera[triangle] = 1;

  const { camera, nearness, surfaceAt, triangleAt, pieceAt, hiddenPixels } = raster;
  const { pieceId } = surface;
  const left = Math.max(0, Math.ceil(ax + Math.min(0, bx, cx) - 0.5)) | 0;
  const right = Math.min(camera.width - 1, Math.floor(ax + Math.max(0, bx, cx) - 0.5)) | 0;
  const top = Math.max(0, Math.ceil(ay + Math.min(0, by, cy) - 0.5)) | 0;
  const bottom = Math.min(camera.height - 1, Math.floor(ay + Math.max(0, by, cy) - 0.5)) | 0;
  const perArea = 1 / area;
  const nearA = screen[a + 2]!;
  const nearB = screen[b + 2]! - nearA;
  const nearC = screen[c + 2]! - nearA;
  for (let y = top; y <= bottom; y++) {
    let weightB = ((left + 0.5 - ax) * cy - (y + 0.5 - ay) * cx) * perArea;
    let weightC = ((y + 0.5 - ay) * bx - (left + 0.5 - ax) * by) * perArea;
    const last = y * camera.width + right;
    for (
      let pixel = y * camera.width + left;
      pixel <= last;
      pixel++, weightB += cy * perArea, weightC -= by * perArea
    ) {
      if (weightB < SEAM_TOLERANCE || weightC < SEAM_TOLERANCE || 1 - weightB - weightC < SEAM_TOLERANCE) continue;
      const near = nearA + weightB * nearB + weightC * nearC;
      const rival = pieceAt[pixel]!;
      if (near <= nearness[pixel]!) {
        if (rival !== pieceId) hiddenPixels[pieceId]!++;
        continue;
      }
      if (rival !== pieceId && rival !== 0) hiddenPixels[rival]!++;
      nearness[pixel] = near;
      surfaceAt[pixel] = index;
      triangleAt[pixel] = triangle;
      pieceAt[pixel] = pieceId;
    }
  }
}

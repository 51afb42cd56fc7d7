import type { Camera } from './camera.ts';
import { ambientLight, illuminate, type Lighting } from './lighting.ts';
import { add, clamp, cross, dot, subtract, times, unit, type Vec3 } from './maths.ts';
import { vertexOf } from './mesh.ts';
import type { Surface } from './surface.ts';
import { TILE_TEXELS } from './textures.ts';

/** Offsets into a shaded vertex: what varies slowly is worked out once there and blended across the triangles. */
export const COLOUR = 0;
export const COVER = 3;
export const AMBIENT = 4;
/** How much of the window's light arrives, and the cosine at which it does. */
export const WINDOW = 7;
export const INCIDENCE = 8;
/** How far the surface is tipped, along the two `glintAxes`, from mirroring the middle of the window. */
export const GLINT = 9;
/** What it mirrors of the rest of the room. */
export const SHEEN = 11;
export const RELIEF_UV = 12;
export const MESH_UV = 14;
export const VERTEX_VALUES = 16;

/** The share of light that the lens loses in the corners. */
const VIGNETTE = 0.16;

/** Two directions square to the normal that would mirror the window towards `toCamera`. */
export function glintAxes(toWindow: Vec3, toCamera: Vec3): [side: Vec3, top: Vec3] {
  const halfway = unit(add(toWindow, toCamera));
  const side = unit(cross(halfway, [toWindow[0], toWindow[1], 0]));
  return [side, cross(side, halfway)];
}

export function shadeVertex(
  values: Float32Array,
  vertex: number,
  surface: Surface,
  lighting: Lighting,
  camera: Camera,
): void {
  const start = vertex * VERTEX_VALUES;
  const point = vertexOf(surface.mesh.positions, vertex);
  const normal = vertexOf(surface.mesh.normals, vertex);
  const toCamera = unit(subtract(camera.position, point));
  const facing = Math.max(0, dot(normal, toCamera));
  const paint = surface.paintAt(vertex);
  const illumination = illuminate(lighting, point, normal, surface.pieceId);
  const offAxis = (1 / dot(toCamera, camera.forward) ** 2 - 1) * camera.focalPx ** 2;
  const exposure = 1 - (VIGNETTE * 4 * offAxis) / (camera.width ** 2 + camera.height ** 2);
  for (let channel = 0; channel < 3; channel++) {
    values[start + COLOUR + channel] = paint.colour[channel]!;
    values[start + AMBIENT + channel] = exposure * ambientLight(lighting, illumination, normal[2], channel);
  }
  values[start + COVER] = paint.cover;
  values[start + WINDOW] = exposure * illumination.window;
  values[start + INCIDENCE] = dot(normal, lighting.toWindow);
  const axes = glintAxes(lighting.toWindow, toCamera);
  values[start + GLINT] = dot(normal, axes[0]);
  values[start + GLINT + 1] = dot(normal, axes[1]);
  values[start + SHEEN] = illumination.room * sheen(subtract(times(normal, 2 * facing), toCamera), facing, lighting);
  mapTextures(values, vertex, surface, camera, facing);
}

/** A pale wall opposite the window, and the whole room at a glancing angle. */
function sheen(mirrored: Vec3, facing: number, { toWindow }: Lighting): number {
  const offWall = 1 - dot(mirrored, unit([-toWindow[0] - toWindow[1], toWindow[0] - toWindow[1], 0.5]));
  const glancing = (1 - facing) * (1 - facing);
  return 0.2 / (1 + 90 * offWall * offWall) + (0.02 + 0.7 * glancing * glancing) * clamp(mirrored[2] + 0.9, 0, 1);
}

function mapTextures(
  values: Float32Array,
  vertex: number,
  { mesh, mapping, finish }: Surface,
  camera: Camera,
  facing: number,
): void {
  const start = vertex * VERTEX_VALUES;
  const u = (vertex % mesh.columns) / (mesh.columns - 1);
  const v = Math.floor(vertex / mesh.columns) / (mesh.rows - 1);
  values[start + MESH_UV] = u;
  values[start + MESH_UV + 1] = v;

  const texelsPerMm = TILE_TEXELS / finish.reliefMm;
  if ('radiusMm' in mapping) {
    // Only one side is ever seen, so the relief is projected from the camera and stretched towards the silhouette.
    // That foreshortens it as on a real body, with no seam and no pinched pole.
    const stretch = times(vertexOf(mesh.normals, vertex), 0.6 * mapping.radiusMm * (1 - facing));
    const unwrapped = add(vertexOf(mesh.positions, vertex), stretch);
    values[start + RELIEF_UV] = dot(unwrapped, camera.right) * texelsPerMm;
    values[start + RELIEF_UV + 1] = dot(unwrapped, camera.down) * texelsPerMm;
  } else {
    values[start + RELIEF_UV] = u * mapping.widthMm * texelsPerMm;
    values[start + RELIEF_UV + 1] = -v * mapping.heightMm * texelsPerMm;
  }
}

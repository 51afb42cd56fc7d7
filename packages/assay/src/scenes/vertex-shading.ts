import type { Camera } from './camera.ts';
import { ambientLight, illuminate, type Lighting } from './lighting.ts';
import { dot, subtract, unit } from './maths.ts';
import { vertexOf } from './mesh.ts';
import type { Surface } from './surface.ts';
import { TILE_TEXELS } from './textures.ts';

/** Offsets into a shaded vertex: what varies slowly is worked out once there and blended across the triangles. */
export const NORMAL = 0;
export const COLOUR = 3;
export const AMBIENT = 6;
export const COVER = 9;
export const WINDOW = 10;
export const ROOM = 11;
export const RELIEF_UV = 12;
export const MESH_UV = 14;
export const VERTEX_VALUES = 16;

export function shadeVertex(
  values: Float32Array,
  vertex: number,
  surface: Surface,
  lighting: Lighting,
  camera: Camera,
): void {
  const { mesh, mapping, finish } = surface;
  const start = vertex * VERTEX_VALUES;
  const point = vertexOf(mesh.positions, vertex);
  const normal = vertexOf(mesh.normals, vertex);
  const paint = surface.paintAt(vertex);
  const illumination = illuminate(lighting, point, normal, surface.pieceId);
  for (let axis = 0; axis < 3; axis++) {
    values[start + NORMAL + axis] = normal[axis]!;
    values[start + COLOUR + axis] = paint.colour[axis]!;
    values[start + AMBIENT + axis] = ambientLight(lighting, illumination, normal[2], axis);
  }
  values[start + COVER] = paint.cover;
  values[start + WINDOW] = illumination.window;
  values[start + ROOM] = illumination.room;

  const u = (vertex % mesh.columns) / (mesh.columns - 1);
  const v = Math.floor(vertex / mesh.columns) / (mesh.rows - 1);
  values[start + MESH_UV] = u;
  values[start + MESH_UV + 1] = v;

  const texelsPerMm = TILE_TEXELS / finish.reliefMm;
  if ('radiusMm' in mapping) {
    // Only one side is ever seen, so the relief is projected from the camera and stretched towards the silhouette.
    // That foreshortens it as on a real body, with no seam and no pinched pole.
    const stretch = 0.6 * mapping.radiusMm * (1 - dot(normal, unit(subtract(camera.position, point))));
    values[start + RELIEF_UV] = (dot(point, camera.right) + stretch * dot(normal, camera.right)) * texelsPerMm;
    values[start + RELIEF_UV + 1] = (dot(point, camera.down) + stretch * dot(normal, camera.down)) * texelsPerMm;
  } else {
    values[start + RELIEF_UV] = u * mapping.widthMm * texelsPerMm;
    values[start + RELIEF_UV + 1] = -v * mapping.heightMm * texelsPerMm;
  }
}

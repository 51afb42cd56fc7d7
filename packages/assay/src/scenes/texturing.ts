import { DEFECT_LOOKS, type DefectMap, LOOK_STEPS, LOOK_VALUES } from './defects.ts';
import type { Fragments } from './fragments.ts';
import type { Finish, Print } from './surface.ts';
import { grainTile, RELIEF_CHANNELS, reliefTile, TILE_TEXELS } from './textures.ts';
import { COLOUR, COVER, MESH_UV, RELIEF_UV, VERTEX_VALUES } from './vertex-shading.ts';

/** Texturing turns a fragment's `COLOUR` into its final reflectance, and leaves these in the slots that it has used up. */
export const SLOPE = RELIEF_UV;
export const SHINE = COVER;
export const MOTTLE = MESH_UV;

/** Keeps texture coordinates positive, so that truncating them rounds down. */
const TEXEL_BIAS = TILE_TEXELS * 1024;
const WRAP = TILE_TEXELS - 1;

/** Lays the finish's relief, grain, cover colour and specks over a batch. `shift` varies the grain between surfaces. */
export function applyFinish({ count, values }: Fragments, finish: Finish, shift: number): void {
  const relief = reliefTile(finish.relief);
  const grains = grainTile();
  const { coverMottle, coverGrain, specks, bump, shine, mottle: mottleTone, grain: grainTone } = finish;
  const [coverRed, coverGreen, coverBlue] = finish.coverColour;
  const [speckRed, speckGreen, speckBlue] = finish.speckColour;
  const hasGrain = grainTone !== 0 || coverGrain !== 0;
  const across = finish.ringed ? 1 : 0;
  const texelsAcross = finish.grainRepeats[across] * TILE_TEXELS;
  const texelsAlong = finish.grainRepeats[1 - across]! * TILE_TEXELS;

  for (let at = 0; at < count * VERTEX_VALUES; at += VERTEX_VALUES) {
    const x = values[at + RELIEF_UV]! + TEXEL_BIAS;
    const y = values[at + RELIEF_UV + 1]! + TEXEL_BIAS;
    const column = x | 0;
    const row = y | 0;
    const upper = (row & WRAP) * TILE_TEXELS;
    const lower = ((row + 1) & WRAP) * TILE_TEXELS;
    const a = (upper + (column & WRAP)) * RELIEF_CHANNELS;
    const b = (upper + ((column + 1) & WRAP)) * RELIEF_CHANNELS;
    const c = (lower + (column & WRAP)) * RELIEF_CHANNELS;
    const d = (lower + ((column + 1) & WRAP)) * RELIEF_CHANNELS;
    const wd = (x - column) * (y - row);
    const wb = x - column - wd;
    const wc = y - row - wd;
    const wa = 1 - wb - wc - wd;
    values[at + SLOPE] = bump * (relief[a]! * wa + relief[b]! * wb + relief[c]! * wc + relief[d]! * wd);
    values[at + SLOPE + 1] =
      bump * (relief[a + 1]! * wa + relief[b + 1]! * wb + relief[c + 1]! * wc + relief[d + 1]! * wd);
    const mottle = relief[a + 2]! * wa + relief[b + 2]! * wb + relief[c + 2]! * wc + relief[d + 2]! * wd;
    const speck = specks * (relief[a + 3]! * wa + relief[b + 3]! * wb + relief[c + 3]! * wc + relief[d + 3]! * wd);

    let grain = 0;
    if (hasGrain) {
      // Grain changes slowly along its streaks, so it is blended only across them.
      const streak = values[at + MESH_UV + across]! * texelsAcross + mottle + shift + TEXEL_BIAS;
      const line = ((values[at + MESH_UV + 1 - across]! * texelsAlong + shift) & WRAP) * TILE_TEXELS;
      const left = grains[line + (streak & WRAP)]!;
      grain = left + (grains[line + ((streak + 1) & WRAP)]! - left) * (streak - (streak | 0));
    }
    const share = values[at + COVER]! + mottle * coverMottle + grain * coverGrain;
    const cover = 0.5 * (Math.abs(share) - Math.abs(share - 1) + 1);
    const tone = (1 - speck) * (1 + mottle * mottleTone + grain * grainTone);
    const covered = cover * cover * (3 - 2 * cover) * tone;
    const bare = tone - covered;
    values[at + COLOUR] = values[at + COLOUR]! * bare + coverRed * covered + speckRed * speck;
    values[at + COLOUR + 1] = values[at + COLOUR + 1]! * bare + coverGreen * covered + speckGreen * speck;
    values[at + COLOUR + 2] = values[at + COLOUR + 2]! * bare + coverBlue * covered + speckBlue * speck;
    values[at + SHINE] = shine * (1 + 0.25 * mottle + 2 * grain * grainTone);
    values[at + MOTTLE] = mottle;
  }
}

/** Comes before `applyFinish`, which overwrites the coordinates that it reads. */
export function applyPrint({ count, values }: Fragments, { width, height, texels }: Print): void {
  for (let at = 0; at < count * VERTEX_VALUES; at += VERTEX_VALUES) {
    const x = Math.max(0, Math.min(values[at + MESH_UV]! * width - 0.5, width - 1.001));
    const y = Math.max(0, Math.min((1 - values[at + MESH_UV + 1]!) * height - 0.5, height - 1.001));
    const across = x - (x | 0);
    const down = y - (y | 0);
    for (let channel = 0; channel < 3; channel++) {
      const upper = ((y | 0) * width + (x | 0)) * 3 + channel;
      const lower = upper + width * 3;
      const above = texels[upper]! * (1 - across) + texels[upper + 3]! * across;
      const below = texels[lower]! * (1 - across) + texels[lower + 3]! * across;
      values[at + COLOUR + channel]! *= above * (1 - down) + below * down;
    }
  }
}

export function applyDefects({ count, pixels, values }: Fragments, { types, depths }: DefectMap): void {
  for (let fragment = 0; fragment < count; fragment++) {
    const type = types[pixels[fragment]!]!;
    if (type === 0) continue;
    const at = fragment * VERTEX_VALUES;
    const look = ((type - 1) * LOOK_STEPS + depths[pixels[fragment]!]!) * LOOK_VALUES;
    const opacity = DEFECT_LOOKS[look + 3]!;
    const roughness = DEFECT_LOOKS[look + 4]!;
    const added = opacity * (1 + roughness * values[at + MOTTLE]!);
    for (let channel = 0; channel < 3; channel++) {
      values[at + COLOUR + channel] =
        values[at + COLOUR + channel]! * (1 - opacity) + DEFECT_LOOKS[look + channel]! * added;
    }
    values[at + SHINE]! *= 1 - opacity * Math.min(1, 2 * roughness);
    values[at + SLOPE]! *= 1 + 3 * opacity * roughness;
    values[at + SLOPE + 1]! *= 1 + 3 * opacity * roughness;
  }
}

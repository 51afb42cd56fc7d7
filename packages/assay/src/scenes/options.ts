import type { CommodityId, Ripeness } from '../types.ts';
import type { CrateKind } from './crate.ts';
import type { SceneDefectType } from './defects.ts';

/** Whatever is left out is typical, or drawn from the seed. */
export interface SceneOptions {
  commodity: CommodityId;
  seed: number;
  ripeness?: Ripeness;
  /** Apple: `gala`, `fuji`, `granny_smith`. Peppers: `red`, `yellow`, `green`. Onion and potato: `red`. Avocado: `hass`. Garlic: `white`. */
  variety?: string;
  /** The mean, in the commodity's own measure. */
  sizeMm?: number;
  /** The share of the visible skin that is defective. */
  defectPct?: number;
  defectTypes?: readonly SceneDefectType[];
  /** One layer on a table, which is the default, or a full crate. */
  layout?: 'tray' | 'crate';
  crate?: CrateKind;
  /** Which table or sheet; any whole number. */
  backdrop?: number;
  /** Whether a tray has the scale card beside it, as it does by default. A crate never has. */
  card?: boolean;
  /** Pieces on a tray. Fewer are laid out when there is no room. */
  count?: number;
  /** The least gap on a tray, as a share of a piece's radius. At -0.2 the pieces touch. */
  spacing?: number;
  /** In pixels. The picture is 4:3. */
  width?: number;
  distanceMm?: number;
  /** From straight down, 50 at most. */
  tiltDeg?: number;
  /** The standard deviation of the lens's blur, 0.3 or more. */
  blurPx?: number;
  /** Multiplies the light. */
  exposure?: number;
  /** Multiplies the light's red, green and blue, as a wrong white balance does. */
  colourCast?: readonly [number, number, number];
}

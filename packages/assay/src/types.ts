export const COMMODITY_IDS = [
  'apple',
  'avocado',
  'banana',
  'bell_pepper',
  'black_pepper',
  'chilli',
  'garlic',
  'ginger',
  'lemon',
  'lime',
  'mango',
  'onion',
  'orange',
  'papaya',
  'potato',
  'tomato',
] as const;
export type CommodityId = (typeof COMMODITY_IDS)[number];

export type Ripeness = 'green' | 'turning' | 'ripe';

/** `blemish` stands for every fault whose kind the engine cannot tell apart. */
export type DefectType = 'rot' | 'mould' | 'spot' | 'scar' | 'bruise' | 'foreign_matter' | 'blemish';

/** The tint of each type on the marked photos, for a legend. No produce has these colours. */
export const DEFECT_COLOURS: Record<DefectType, string> = {
  rot: '#ff1f8f',
  mould: '#00c2ff',
  spot: '#8a5cff',
  scar: '#2f6bff',
  bruise: '#00d9b0',
  foreign_matter: '#00d9b0',
  blemish: '#b03cff',
};

export type UnusableReason = 'unreadable' | 'no_produce' | 'blurred' | 'too_dark' | 'duplicate';

/** Two points a known distance apart, in pixels of the upright photo at its own size. */
export interface ScaleReference {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  mm: number;
}

export interface AssayPhoto {
  bytes: Uint8Array;
  /** The lens as a 35 mm equivalent, for a photo whose EXIF was stripped. */
  focalLength35Mm?: number;
  reference?: ScaleReference;
}

export interface AssayRequest {
  commodity: CommodityId;
  /** What the seller declared. Without it, colour is judged against the stage that the photos show. */
  ripeness?: Ripeness;
  photos: readonly AssayPhoto[];
  onProgress?: (photosDone: number) => void;
}

export interface Measurements {
  /** Pieces seen, summed over the photos. Zero for a commodity that is judged in bulk. */
  itemCount: number;
  /** How many of them were whole, uncovered and beside a scale. */
  sizedCount: number;
  /** Null without a scale in any photo: millimetres are never guessed. */
  sizeP10Mm: number | null;
  /** Share of the sized pieces in each bin, named by its lower bound. */
  sizeHistogram: { mm: number; pct: number }[];
  colourScore: number;
  /** Null for a commodity whose colour does not show ripeness. */
  colourStage: Ripeness | null;
  /** Share of the visible skin, by type. Types that were not seen are left out. */
  defects: { type: DefectType; pct: number }[];
  /** Half the width of a 95% interval for the total defect share, from the spread between pieces. */
  defectMarginPct: number | null;
  /** True when the photos clearly show something other than the declared commodity. */
  commodityMismatch: boolean;
}

export interface PhotoProblem {
  photoIndex: number;
  reason: UnusableReason;
}

export type AssayOutcome =
  | {
      usable: true;
      measurements: Measurements;
      /** One JPEG for each photo, in order and with the same framing, with outlines and defects drawn on it. */
      markedPhotos: Uint8Array[];
    }
  | { usable: false; problems: PhotoProblem[] };

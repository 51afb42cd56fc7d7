import type { CommodityId } from '../types.ts';

export type SizeMeasure = 'diameter' | 'length';

export const SIZE_MEASURES: Record<CommodityId, SizeMeasure> = {
  apple: 'diameter',
  avocado: 'diameter',
  banana: 'length',
  bell_pepper: 'length',
  black_pepper: 'diameter',
  chilli: 'length',
  garlic: 'diameter',
  ginger: 'length',
  lemon: 'diameter',
  lime: 'diameter',
  mango: 'diameter',
  onion: 'diameter',
  orange: 'diameter',
  papaya: 'diameter',
  potato: 'diameter',
  tomato: 'diameter',
};

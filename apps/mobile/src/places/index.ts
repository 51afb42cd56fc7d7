export { PlaceField } from './PlaceField.tsx';
export { useRegionOptions } from './regions.ts';

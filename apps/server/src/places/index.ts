export { approximatePlace } from './approximate.ts';
export { places } from './feature.ts';
export { nearestTown, searchTowns } from './towns.ts';

export { places } from './feature.ts';
export { nearestTown, searchTowns } from './towns.ts';

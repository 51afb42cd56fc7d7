export { type StandIns, trial } from './feature.ts';
export { samplePhotos } from './sample-photos.ts';
export { TrialClock } from './trial-clock.ts';

export { kyc } from './feature.ts';
export { decideKyc } from './review.ts';
export { submitKyc } from './submit.ts';

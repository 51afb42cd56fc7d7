export { restoreRequest } from './awards.ts';
export { requests } from './feature.ts';
export { placeOffer } from './offers.ts';
export { postRequest } from './posting.ts';
export { findRequestVersions } from './request-view.ts';

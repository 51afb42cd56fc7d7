export { auctions } from './feature.ts';
export { placeBids } from './place-bids.ts';

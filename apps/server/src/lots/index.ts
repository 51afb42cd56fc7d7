export { createLot } from './drafting.ts';
export { lots } from './feature.ts';
export { announceLot, changeLot } from './lot-changes.ts';
export { findLot, type LotRow, lockLot, lockLots, selectLots } from './lot-rows.ts';
export { aboutLot, toLot, toLotState } from './lot-view.ts';
export { findPublishedStates, findVisibleLot, selectMarket } from './market.ts';
export { lastSellingTime, lotPublished, priceDropped, publishLot } from './selling.ts';
export { expireLot, findBidders, returnStock, takeStock, whenLotsEnd } from './stock.ts';

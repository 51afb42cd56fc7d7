export { createLot } from './drafting.ts';
export { lots } from './feature.ts';
export { announceLot, changeLot } from './lot-changes.ts';
export { findLot, type LotRow, lockLot, lockLots } from './lot-rows.ts';
export { aboutLot, toLotState, unitKgOf } from './lot-view.ts';
export { findPublishedStates, findVisibleLot } from './market.ts';
export { publishLot } from './selling.ts';
export { expireLot, findBidders, returnStock, takeStock, whenLotsEnd } from './stock.ts';

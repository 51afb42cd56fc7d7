export { buyLot } from './buy.ts';
export { type BuyerRecord, findBuyerRecords, isSameParty, refuseBuyer } from './buyer-record.ts';
export { trades } from './feature.ts';
export { strikeTrade } from './strike.ts';
export { aboutTrade, announceTrade, lockTrade, lockTradeAs, moveTrade, type TradeRow, termsOf } from './trade-rows.ts';
export { showTrade, toPayment } from './trade-view.ts';
export { cancelIfUnpaid, selectUnpaid } from './unpaid.ts';

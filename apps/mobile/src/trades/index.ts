export { BuySheet } from './BuySheet.tsx';
export { TradeScreen } from './TradeScreen.tsx';
export { TradesScreen } from './TradesScreen.tsx';

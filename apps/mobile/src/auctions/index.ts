export { AuctionStanding, BidHistory } from './AuctionStanding.tsx';
export { BidSheet } from './BidSheet.tsx';

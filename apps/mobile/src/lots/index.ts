export { EditLotScreen, NewLotScreen } from './ListingScreens.tsx';
export { LotScreen } from './LotScreen.tsx';
export { MarketScreen } from './MarketScreen.tsx';
export { MyLotsScreen } from './MyLotsScreen.tsx';
export { SellerSum } from './SellerSum.tsx';
export { WatchingScreen } from './WatchingScreen.tsx';

export { EditLotScreen, NewLotScreen } from './ListingScreens.tsx';
export { LotScreen } from './LotScreen.tsx';
export { MarketScreen } from './MarketScreen.tsx';
export { MyLotsScreen } from './MyLotsScreen.tsx';

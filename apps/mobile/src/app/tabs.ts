import type { User } from '@horti/core';
import type { ComponentType } from 'react';
import { CONSOLE_SCREENS } from '../console/index.ts';
import type { IconName } from '../kit/index.ts';
import { ProfileScreen } from '../kyc/index.ts';
import { MarketScreen, MyLotsScreen, WatchingScreen } from '../lots/index.ts';
import { InboxScreen } from '../notifications/index.ts';
import type { TabName } from '../platform/index.ts';
import { RequestsScreen } from '../requests/index.ts';
import { TradesScreen } from '../trades/index.ts';

export interface Tab {
  name: TabName;
  icon: IconName;
  screen: ComponentType;
  /** A phone's bar has no room for it, so there it is reached from the market. */
  isUnderMarket?: true;
}

const MARKET: Tab = { name: 'Market', icon: 'market', screen: MarketScreen };
const PROFILE: Tab = { name: 'Profile', icon: 'person', screen: ProfileScreen };

const TRADER_TABS: Tab[] = [
  MARKET,
  { name: 'Requests', icon: 'request', screen: RequestsScreen, isUnderMarket: true },
  { name: 'Watching', icon: 'watch', screen: WatchingScreen, isUnderMarket: true },
  { name: 'MyLots', icon: 'lots', screen: MyLotsScreen },
  { name: 'Trades', icon: 'trades', screen: TradesScreen },
  { name: 'Inbox', icon: 'bell', screen: InboxScreen },
  PROFILE,
];
const OPERATOR_TABS: Tab[] = [...CONSOLE_SCREENS, MARKET, PROFILE];

export function tabsOf(user: User): Tab[] {
  return user.roles.includes('operator') ? OPERATOR_TABS : TRADER_TABS;
}

export function landingTabOf(user: User): TabName {
  if (user.roles.includes('operator')) return CONSOLE_SCREENS[0]?.name ?? 'Market';
  return user.kycStatus === 'none' || user.kycStatus === 'rejected' ? 'Profile' : 'Market';
}

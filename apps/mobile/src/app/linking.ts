import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../platform/index.ts';

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['horti://'],
  config: {
    // A deep link opens on top of the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: {
        screens: {
          Market: 'market',
          Requests: 'requests',
          Watching: 'watching',
          MyLots: 'my-lots',
          Trades: 'trades',
          KycQueue: 'console/kyc',
          Operators: 'console/operators',
          Inbox: 'inbox',
          Profile: 'profile',
        },
      },
      NewLot: 'lots/new',
      Lot: 'lots/:id',
      EditLot: 'lots/:id/edit',
      Report: 'reports/:id',
      Trade: 'trades/:id',
      NewRequest: 'requests/new',
      Request: 'requests/:id',
    },
  },
};

import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName =
  'Market' | 'Requests' | 'Watching' | 'MyLots' | 'Trades' | 'KycQueue' | 'Operators' | 'Inbox' | 'Profile';
export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewLot: undefined;
  Lot: { id: string };
  EditLot: { id: string };
  Report: { id: string };
  Trade: { id: string };
  NewRequest: undefined;
  Request: { id: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation() as unknown as NativeStackNavigationProp<StackParams>;
}

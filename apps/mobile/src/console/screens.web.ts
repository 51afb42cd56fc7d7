import { lazyComponent } from '../kit/index.ts';
import type { ConsoleScreen } from './console-screen.ts';

export const CONSOLE_SCREENS: ConsoleScreen[] = [
  {
    name: 'KycQueue',
    icon: 'identity',
    screen: lazyComponent(async () => (await import('./pages.ts')).KycQueueScreen),
  },
  {
    name: 'Operators',
    icon: 'people',
    screen: lazyComponent(async () => (await import('./pages.ts')).OperatorsScreen),
  },
];

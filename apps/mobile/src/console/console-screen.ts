import type { ComponentType } from 'react';
import type { IconName } from '../kit/index.ts';
import type { TabName } from '../platform/index.ts';

export interface ConsoleScreen {
  name: TabName;
  icon: IconName;
  screen: ComponentType;
}

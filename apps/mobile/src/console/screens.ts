import type { ConsoleScreen } from './console-screen.ts';

/** The console is for desks, and none of its code goes into a phone's bundle. */
export const CONSOLE_SCREENS: ConsoleScreen[] = [];

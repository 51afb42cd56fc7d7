export { CONSOLE_SCREENS } from './screens';

export { KycReminder } from './KycBanner.tsx';
export { ProfileScreen } from './ProfileScreen.tsx';

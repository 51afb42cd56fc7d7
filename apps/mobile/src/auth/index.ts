export { SignInScreen } from './SignInScreen.tsx';
export { SignOutButtons } from './SignOutButtons.tsx';

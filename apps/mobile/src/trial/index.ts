export { SampleAccounts } from './SampleAccounts.tsx';
export { SamplePhotosButton, SimulateBankButton, TestCards } from './Shortcuts.tsx';
export { TrialBar } from './TrialBar.tsx';

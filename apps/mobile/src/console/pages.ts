// One entry point, so that the whole console is one chunk that only operators download.
export { KycQueueScreen } from './KycQueueScreen.tsx';
export { OperatorsScreen } from './OperatorsScreen.tsx';

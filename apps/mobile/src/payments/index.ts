export { PaymentSheet } from './PaymentSheet.tsx';
export { PaymentStatus } from './PaymentStatus.tsx';

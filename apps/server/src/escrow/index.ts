export { escrow } from './feature.ts';
export { confirmDelivery, dispatch } from './fulfilment.ts';
export { oweTransfer } from './transfers.ts';

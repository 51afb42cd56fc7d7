export { payments } from './feature.ts';
export { LocalProvider } from './local-provider.ts';
export { payTrade } from './pay.ts';

export { expoPushSender } from './expo-push.ts';
export { notifications } from './feature.ts';
export { type Delivery, notify } from './inbox.ts';

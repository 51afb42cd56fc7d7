import { SECOND_MS } from '@horti/core';
import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import withTimeout from 'p-timeout';
import type { Logger } from 'pino';
import type { PushSender } from '../platform/index.ts';

const TIMEOUT = { milliseconds: 30 * SECOND_MS };

/** Expo's push service. Its SDK is loaded only when the operator has turned push on. */
export async function expoPushSender(accessToken: string | undefined, log: Logger): Promise<PushSender> {
  const { Expo } = await import('expo-server-sdk');
  const expo = new Expo({ accessToken });

  function isDeviceGone({ details }: ExpoPushErrorReceipt): boolean {
    // Only the code is logged, since Expo's message quotes the device's token.
    if (details?.error !== 'DeviceNotRegistered') log.warn({ reason: details?.error }, 'a push was not delivered');
    return details?.error === 'DeviceNotRegistered';
  }

  return {
    batchSize: Expo.pushNotificationChunkSizeLimit,
    async send(pushes) {
      const messages = pushes.map(({ token, ...content }) => ({
        to: token,
        ...content,
        priority: 'high' as const,
        channelId: 'default',
      }));
      const tickets = await withTimeout(expo.sendPushNotificationsAsync(messages), TIMEOUT);
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { ticketId: ticket.id } : { isDeviceGone: isDeviceGone(ticket) },
      );
    },
    async findGoneDevices(ticketIds) {
      const receipts = await withTimeout(expo.getPushNotificationReceiptsAsync(ticketIds), TIMEOUT);
      return Object.entries(receipts).flatMap(([ticketId, receipt]) =>
        receipt.status === 'error' && isDeviceGone(receipt) ? [ticketId] : [],
      );
    },
  };
}

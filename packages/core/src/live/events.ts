import { z } from 'zod';
import { id, timestamp } from '../api/fields.ts';
import { lotStateSchema } from '../lots/api.ts';
import { notificationSchema } from '../notifications/api.ts';
import { SECOND_MS } from '../time.ts';

export const LIVE_PATH = '/api/live';
export const HEARTBEAT_MS = 15 * SECOND_MS;
export const MAX_WATCHED = 200;

/** The close code for a token that is missing, wrong or revoked. */
export const CLOSE_SIGNED_OUT = 4401;

const watchList = z.array(id).max(MAX_WATCHED).default([]);

/** The token goes in the first message, so that it stays out of URLs and logs. */
export const liveCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Authenticate'), token: z.string() }),
  z.object({ type: z.literal('Watch'), lotIds: watchList, requestIds: watchList }),
]);
export type LiveCommand = z.output<typeof liveCommandSchema>;

export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Connected'), now: timestamp }),
  z.object({ type: z.literal('Heartbeat'), now: timestamp }),
  z.object({ type: z.literal('ClockMoved'), now: timestamp }),
  z.object({ type: z.literal('Notified'), notification: notificationSchema }),
  z.object({ type: z.literal('LotChanged'), lot: lotStateSchema }),
  z.object({ type: z.literal('RequestChanged'), id, version: z.number() }),
  z.object({ type: z.literal('AssayProgressed'), lotId: id, photosDone: z.number() }),
  /** Something that the user may read has changed, and should be fetched again. */
  z.object({ type: z.literal('Changed'), subject: z.enum(['profile', 'ownLots', 'trades', 'kycQueue']) }),
]);
export type LiveEvent = z.output<typeof liveEventSchema>;

import { z } from 'zod';
import { currency, decimal, done, id, pageOf, pageQuery, timestamp } from '../api/fields.ts';
import { route } from '../api/route.ts';
import { LOCALES, type Locale, localizedSchema } from '../locale.ts';
import { formatMoney } from '../money/format.ts';
import { NOTICES, type NoticeText } from './notice-messages.ts';

export type NoticeKind = keyof typeof NOTICES;

/** A notice holds facts, not sentences, so that each reader gets it in their own language. */
const noticeSchema = z.object({
  kind: z.enum(Object.keys(NOTICES) as [NoticeKind, ...NoticeKind[]]),
  subject: z.object({ type: z.enum(['profile', 'lot', 'trade', 'request']), id }),
  goods: z.object({ commodityName: localizedSchema, variety: z.string() }).optional(),
  money: z.object({ amount: decimal, currency }).optional(),
});
export type Notice = z.output<typeof noticeSchema>;

export const notificationSchema = noticeSchema
  .extend({ id, isRead: z.boolean(), createdAt: timestamp })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

export function describeNotice({ kind, goods, money }: Notice, locale: Locale): NoticeText {
  return NOTICES[kind][locale]({
    goods: goods ? `${goods.commodityName[locale]} ${goods.variety}`.trim() : '',
    amount: money ? formatMoney(money.amount, money.currency, locale) : '',
  });
}

export const notificationsApi = {
  list: route({
    method: 'GET',
    path: '/api/notifications',
    summary: 'The inbox, newest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(notificationSchema),
  }),
  countUnread: route({
    method: 'GET',
    path: '/api/notifications/unread',
    summary: 'How many notifications are unread',
    access: 'user',
    response: z.object({ count: z.number() }),
  }),
  registerDevice: route({
    method: 'PUT',
    path: '/api/push/device',
    summary: "Send this session's notifications to a phone, if the exchange has push turned on",
    access: 'user',
    body: z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/), locale: z.enum(LOCALES) }),
    response: z.object({ isPushOn: z.boolean() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/api/notifications/read',
    summary: 'Mark one notification as read, or all of them without an id',
    access: 'user',
    body: z.object({ id: id.optional() }),
    response: done,
  }),
};

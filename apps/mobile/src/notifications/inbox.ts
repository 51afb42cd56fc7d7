import { type NoticeKind, type Notification, notificationsApi } from '@horti/core';
import type { IconName } from '../kit/index.ts';
import { useAppNavigation, useRead, useWrite } from '../platform/index.ts';

export const NOTICE_ICONS: Record<NoticeKind, IconName> = {
  kyc_approved: 'shield',
  kyc_rejected: 'identity',
  report_ready: 'report',
  photos_unusable: 'camera',
  lot_expired: 'clock',
  sold: 'trades',
  outbid: 'auction',
  auction_won: 'trophy',
  auction_lost: 'auction',
  auction_reopened: 'auction',
  auction_ending: 'clock',
  price_dropped: 'price',
  search_matched: 'search',
  request_posted: 'request',
  offer_received: 'price',
  undercut: 'request',
  offer_awarded: 'trophy',
  offer_lapsed: 'clock',
  offer_lost: 'request',
  award_due: 'waiting',
  request_closed: 'close',
  payment_due: 'waiting',
  payment_received: 'shield',
  payment_confirmed: 'shield',
  payment_returned: 'money',
  trade_cancelled: 'close',
  dispatched: 'truck',
  release_due: 'clock',
  paid_out: 'money',
};

const SUBJECT_SCREENS = { lot: 'Lot', trade: 'Trade', request: 'Request' } as const;

export function useUnreadCount(): number {
  return useRead(notificationsApi.countUnread, {}).data?.count ?? 0;
}

/** Goes to a notification's subject, and marks it as read. */
export function useOpenNotification(): (
  notification: Pick<Notification, 'id' | 'subject'> & { isRead?: boolean },
) => void {
  const navigation = useAppNavigation();
  const markRead = useWrite(notificationsApi.markRead);
  return ({ id, isRead, subject }) => {
    if (!isRead) markRead.mutate({ body: { id } });
    if (subject.type === 'profile') navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
    else navigation.navigate(SUBJECT_SCREENS[subject.type], { id: subject.id }, { pop: true });
  };
}

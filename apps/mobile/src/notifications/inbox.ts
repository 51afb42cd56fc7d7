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
  payment_due: 'waiting',
  payment_received: 'shield',
  payment_confirmed: 'shield',
  payment_returned: 'money',
  trade_cancelled: 'close',
  dispatched: 'truck',
  release_due: 'clock',
  paid_out: 'money',
};

export function useUnreadCount(): number {
  return useRead(notificationsApi.countUnread, {}).data?.count ?? 0;
}

/** Goes to a notification's subject, and marks it as read. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useAppNavigation();
  const markRead = useWrite(notificationsApi.markRead);
  return ({ id, isRead, subject }) => {
    if (!isRead) markRead.mutate({ body: { id } });
    if (subject.type === 'profile') navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
    else navigation.navigate(subject.type === 'lot' ? 'Lot' : 'Trade', { id: subject.id }, { pop: true });
  };
}

import { type Notification, notificationsApi } from '@horti/core';
import type { IconName } from '../kit/index.ts';
import { useAppNavigation, useRead, useWrite } from '../platform/index.ts';

export const SUBJECT_ICONS: Record<Notification['subject']['type'], IconName> = {
  profile: 'identity',
  lot: 'lots',
  trade: 'trades',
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

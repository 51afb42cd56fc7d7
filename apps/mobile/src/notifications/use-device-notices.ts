import { describeNotice, type Locale, type Notification, notificationSchema, notificationsApi } from '@horti/core';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { call, useConnection, useLiveEvent, useLocale } from '../platform/index.ts';

/** The channel that the server's pushes name. */
const CHANNEL = 'default';

const tappedSchema = notificationSchema.pick({ id: true, subject: true });
type OpenedNotice = Pick<Notification, 'id' | 'subject'>;

/**
 * A phone's own notifications. In the foreground the app's banner shows a notice, and the system shows none. In the
 * background it comes by push if the exchange has that on, and otherwise from the socket, for as long as that lives.
 */
export function useDeviceNotices(channelName: string, onOpen: (notice: OpenedNotice) => void): void {
  const locale = useLocale();
  const { isOnline } = useConnection();
  const [isPushOn, setPushOn] = useState(false);

  useEffect(() => {
    // Without push the socket and the inbox still bring every notice, and the next connection tries again.
    if (isOnline) register(channelName, locale).then(setPushOn, () => setPushOn(false));
  }, [channelName, locale, isOnline]);

  useLiveEvent('Notified', ({ notification }) => {
    if (isPushOn || AppState.currentState === 'active') return;
    const [title, body] = describeNotice(notification, locale);
    const { id, subject } = notification;
    void Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { id, subject } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  });

  const tap = Notifications.useLastNotificationResponse();
  const open = useEffectEvent(onOpen);
  useEffect(() => {
    const notice = tappedSchema.safeParse(tap?.notification.request.content.data).data;
    if (!notice) return;
    Notifications.clearLastNotificationResponse();
    open(notice);
  }, [tap]);

  // Signing out leaves nothing in the tray for the phone's next user.
  useEffect(() => () => void Notifications.dismissAllNotificationsAsync(), []);
}

/** Resolves with whether the exchange will push to this phone. */
async function register(channelName: string, locale: Locale): Promise<boolean> {
  // Android 13 asks for the permission only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  // A build with no Expo project has no push, and must not contact Expo.
  const projectId = Constants.easConfig?.projectId ?? Constants.expoConfig?.extra?.eas?.projectId;
  if (!granted || !projectId) return false;

  const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
  return (await call(notificationsApi.registerDevice, { body: { token, locale } })).isPushOn;
}

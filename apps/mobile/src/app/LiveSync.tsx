import { auctionsApi, authApi, kycApi, lotsApi, notificationsApi, tradesApi } from '@horti/core';
import { useEffect } from 'react';
import { connectLive, refresh, updateUser, useLiveEvent, useRead } from '../platform/index.ts';

const ROUTES_BY_SUBJECT = {
  profile: [authApi.me],
  ownLots: [lotsApi.listMine, lotsApi.get],
  trades: [tradesApi.listMine, tradesApi.get, auctionsApi.getBidding],
  kycQueue: [kycApi.queue],
};

/** Keeps what the app holds in step with the exchange, for as long as someone is signed in. */
export function LiveSync({ token }: { token: string }): null {
  useEffect(() => connectLive(token), [token]);

  const { data: user } = useRead(authApi.me, {});
  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);

  // Whatever happened while the socket was down was missed.
  useLiveEvent('Connected', () => void refresh());
  useLiveEvent('ClockMoved', () => void refresh());
  useLiveEvent('Changed', ({ subject }) => void refresh(...ROUTES_BY_SUBJECT[subject]));
  useLiveEvent(
    'Notified',
    () => void refresh(notificationsApi.list, notificationsApi.countUnread, auctionsApi.getBidding),
  );
  return null;
}

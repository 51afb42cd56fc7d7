import NetInfo from '@react-native-community/netinfo';
import { proxy, useSnapshot } from 'valtio';

interface Connection {
  isOnline: boolean;
  /** The socket is up, so prices on screen follow the exchange. */
  isLive: boolean;
}

export const connection = proxy<Connection>({ isOnline: true, isLive: false });

// By default NetInfo probes a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => {
  connection.isOnline = isConnected !== false;
});

export function useConnection(): Connection {
  return useSnapshot(connection);
}

import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Reports whether the phone has a link. In a crowd, a link can still carry nothing. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetInfoNetwork(apiUrl: string): Network {
  // Without this, NetInfo on iOS polls a Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health/live` });
  return {
    // A null isConnected means unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

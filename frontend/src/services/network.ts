import NetInfo from '@react-native-community/netinfo';

// Firestore's own connection says whether the server is reachable, so NetInfo need not ping a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has any network, now and at every change. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

import NetInfo from '@react-native-community/netinfo';

// Its default check of reachability would contact Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network, now and on each change. Returns the way to stop. */
export function watchNetwork(report: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}

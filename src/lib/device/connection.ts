import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone says that it has no network at all. Returns a function that stops it. */
export function watchDisconnected(report: (disconnected: boolean) => void): () => void {
  // Left on, netinfo pings a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected === false));
}

/** Mobile data, a shared hotspot or any other network that the system says is metered. */
export async function isOnMobileData(): Promise<boolean> {
  const { type, details } = await NetInfo.fetch();
  return (type as string) === 'cellular' || details?.isConnectionExpensive === true;
}

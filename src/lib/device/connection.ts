import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

/** Reports whether the phone says that it has no network at all. Returns a function that stops it. */
export function watchDisconnected(report: (disconnected: boolean) => void): () => void {
  // Left on, netinfo pings a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected === false));
}

/** Mobile data, a shared hotspot or any other network that the system says is metered. */
const isMetered = ({ type, details }: NetInfoState): boolean =>
  (type as string) === 'cellular' || details?.isConnectionExpensive === true;

export const isOnMobileData = async (): Promise<boolean> => isMetered(await NetInfo.fetch());

/** The listener's first call tells the network as it is, which is no change. */
export function watchChangeToMobileData(report: () => void): () => void {
  let wasMetered = true;
  return NetInfo.addEventListener((state) => {
    if (isMetered(state) && !wasMetered) report();
    wasMetered = isMetered(state);
  });
}

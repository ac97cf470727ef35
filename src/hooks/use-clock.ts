import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const RENEW_MS = 30_000;

function watchAppState(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

// "Inactive" is a system prompt over the app, not the user leaving it.
export const useIsInForeground = (): boolean =>
  useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');

/** The time, renewed at an interval and when the app comes back, perhaps on another day. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = (): void => setNow(Date.now());
    const timer = setInterval(renew, RENEW_MS);
    const stopWatching = watchAppState(renew);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
  return now;
}

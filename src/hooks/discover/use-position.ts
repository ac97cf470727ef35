import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { OPENING_ZOOM } from '@/domain/map/camera';
import { distanceM } from '@/domain/geo/geo';
import { demo } from '@/lib/demo/demo';
import { ask } from '@/lib/device/ask';
import { explainDenied } from '@/lib/device/denied';
import {
  askForLocation,
  isLocationSwitchedOn,
  locationAccess,
  watchFixes,
  type Fix,
} from '@/lib/device/position';
import { moveCamera, takeMap, useViewport } from '@/store/viewport';
import { useAction } from '../use-action';
import { useIsInForeground, useNow } from '../use-clock';

const OLD_AFTER_MS = 120_000;
// Fixes come each second, and each one that is kept redraws the list.
const WORTH_KEEPING = { metres: 10, ms: 30_000 };

const isNews = (fix: Fix, last: Fix | null): boolean =>
  !last ||
  fix.at - last.at > WORTH_KEEPING.ms ||
  (fix.at >= last.at && distanceM(fix, last) > WORTH_KEEPING.metres);

function centreOn({ lat, lon }: Fix): void {
  const zoom = Math.max(OPENING_ZOOM, useViewport.getState().view?.zoom ?? 0);
  moveCamera({ lat, lon, zoom, lift: 0 });
}

export interface Position {
  fix: Fix | null;
  isOld: boolean;
  locate: () => void;
}

/** Follows the user while the Map is showing. */
export function usePosition(): Position {
  const [fix, setFix] = useState<Fix | null>(null);
  const [attempt, setAttempt] = useState(0);
  const isFocused = useIsFocused();
  const isShowing = useIsInForeground() && isFocused;
  // The demo's data is in one place, so it asks only when the button is pressed.
  const mayAsk = useRef(demo === null);
  const hasCentred = useRef(false);

  const take = useEffectEvent((next: Fix) => {
    setFix((last) => (isNews(next, last) ? next : last));
    if (hasCentred.current || useViewport.getState().isPlaceChosen) return;
    // An old fix may be from home, so a fresh one may still move the map.
    hasCentred.current = Date.now() - next.at < OLD_AFTER_MS;
    centreOn(next);
  });

  useEffect(() => {
    if (!isShowing) return;
    let isWanted = true;
    const watching = (async () => {
      let access = await locationAccess();
      if (access === 'undetermined' && mayAsk.current) {
        mayAsk.current = false;
        access = await askForLocation();
      }
      if (access === 'granted')
        return isWanted ? watchFixes((next) => isWanted && take(next)) : null;
      setFix(null);
      return null;
      // With location switched off the map just has no dot; the locate button says why.
    })().catch(() => null);
    return () => {
      isWanted = false;
      void watching.then((stop) => stop?.());
    };
  }, [isShowing, attempt]);

  const { run: locate } = useAction('Your position is not available', async () => {
    if ((await askForLocation()) !== 'granted') {
      return explainDenied(
        'Location is off for this app',
        'The map works without it. To see where you are, allow location access.',
      );
    }
    takeMap();
    if (fix) centreOn(fix);
    if (fix && Date.now() - fix.at < OLD_AFTER_MS) return;
    // The next fresh fix centres the map, unless the user moves it first.
    hasCentred.current = false;
    useViewport.setState({ isPlaceChosen: false });
    setAttempt(attempt + 1);
    if (await isLocationSwitchedOn()) return;
    await ask({
      title: 'Location is switched off',
      message: 'Turn on location in your phone’s settings to see where you are.',
    });
  });

  const now = useNow();
  return { fix, isOld: fix !== null && now - fix.at > OLD_AFTER_MS, locate };
}

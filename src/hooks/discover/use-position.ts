import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { isOld } from '@/domain/map/fix';
import { demo } from '@/lib/demo/demo';
import { ask } from '@/lib/device/ask';
import { watchCompass } from '@/lib/device/compass';
import { explainDenied } from '@/lib/device/denied';
import {
  askForLocation,
  isLocationSwitchedOn,
  locationAccess,
  watchFixes,
} from '@/lib/device/position';
import { dispatch, useMapSession } from '@/store/map-session';
import { useAction } from '../use-action';
import { useIsInForeground } from '../use-clock';

/** Follows the user's position and heading while the Map is showing. Gives the locate button's action. */
export function usePosition(): () => void {
  const [attempt, setAttempt] = useState(0);
  const isFocused = useIsFocused();
  const isShowing = useIsInForeground() && isFocused;
  // The demo's data is in one place, so it asks only when the button is pressed.
  const mayAsk = useRef(demo === null);

  useEffect(() => {
    if (!isShowing) return;
    let isWanted = true;
    const watching = (async () => {
      let access = await locationAccess();
      if (access === 'undetermined' && mayAsk.current) {
        mayAsk.current = false;
        access = await askForLocation();
      }
      if (access !== 'granted') dispatch({ type: 'fix', fix: null, now: Date.now() });
      if (access !== 'granted' || !isWanted) return [];
      // With location switched off, or no compass, the map does without; the button says why.
      return Promise.allSettled([
        watchFixes((fix) => isWanted && dispatch({ type: 'fix', fix, now: Date.now() })),
        watchCompass((heading) => isWanted && dispatch({ type: 'heading', heading })),
      ]);
    })().catch(() => []);
    return () => {
      isWanted = false;
      dispatch({ type: 'heading', heading: null });
      void watching.then((watches) =>
        watches.forEach((watch) => watch.status === 'fulfilled' && watch.value()),
      );
    };
  }, [isShowing, attempt]);

  const { run } = useAction('Your position is not available', async () => {
    if ((await askForLocation()) !== 'granted') {
      return explainDenied(
        'Location is off for this app',
        'The map works without it. To see where you are, allow location access.',
      );
    }
    if (!(await isLocationSwitchedOn())) {
      return ask({
        title: 'Location is switched off',
        message: 'Turn on location in your phone’s settings to see where you are.',
      });
    }
    dispatch({ type: 'locate' });
    // Access may be new, or location just switched on.
    const { fix } = useMapSession.getState();
    if (!fix || isOld(fix, Date.now())) setAttempt(attempt + 1);
  });
  return run;
}

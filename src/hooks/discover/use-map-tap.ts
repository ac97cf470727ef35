import { metresPerPoint } from '@/domain/map/camera';
import { keyOf, selectionOfPath, type Selection } from '@/domain/map/selection';
import { readTap, type MapTap } from '@/domain/map/tap';
import { readPathAt } from '@/lib/area-cache/read-path-at';
import { tick } from '@/lib/device/haptics';
import { dispatch, useMapSession } from '@/store/map-session';
import { useAction } from '../use-action';
import type { Markers } from './use-markers';

/** Opens the card of what a tap meant. A tap on nothing closes the card. */
export function useMapTap(
  { peaks, places }: Markers,
  chosen: Selection | null,
): (tap: MapTap) => void {
  async function find(tap: MapTap): Promise<Selection | undefined> {
    const { key, pathReach } = readTap(tap);
    const { view, drawn } = useMapSession.getState();
    if (drawn.paths && pathReach > 0) {
      const path = await readPathAt(tap.ground, pathReach * metresPerPoint(view, tap.y));
      if (path) return selectionOfPath(path.stretch, path.trails, tap.ground);
    }
    const marked: Selection[] = [
      { kind: 'position' },
      ...(chosen ? [chosen] : []),
      ...peaks.map((peak) => ({ kind: 'peak' as const, peak })),
      ...places.map((place) => ({ kind: 'place' as const, place })),
    ];
    return marked.find((selection) => keyOf(selection) === key);
  }

  return useAction('That could not be opened', async (tap: MapTap) => {
    const selection = await find(tap);
    if (!selection) return dispatch({ type: 'closed' });
    tick();
    dispatch({ type: 'picked', selection, from: 'map', tap });
  }).run;
}

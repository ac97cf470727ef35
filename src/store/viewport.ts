import { create } from 'zustand';
import {
  windowsForList,
  windowsForMap,
  type ListWindows,
  type ViewWindows,
} from '@/domain/map/windows';
import type { Camera, MapView } from '@/domain/map/camera';
import type { Selection } from '@/domain/map/tap';

export interface ListFrame extends ListWindows {
  view: MapView;
}

interface Viewport {
  /** Where the camera last came to rest. */
  view: MapView | null;
  drawn: ViewWindows | null;
  list: ListFrame | null;
  /** Showing a selection moves the map, and the list must still be as it was when its card closes. */
  isListHeld: boolean;
  /** The latest request to move the camera; renderers act when its identity changes. */
  move: Partial<Camera> | null;
  /** Once the user or a link has chosen a place, a late position fix leaves the map alone. */
  isPlaceChosen: boolean;
  selection: Selection | null;
  /** Set when the selection was made away from the map, which has yet to show it. */
  needsShowing: boolean;
  /** Counts up to start the map afresh. */
  visit: number;
}

const START: Viewport = {
  view: null,
  drawn: null,
  list: null,
  isListHeld: false,
  move: null,
  isPlaceChosen: false,
  selection: null,
  needsShowing: false,
  visit: 0,
};

export const useViewport = create<Viewport>(() => START);

const frameFor = (view: MapView, drawn: ViewWindows, held: ListFrame | null): ListFrame => ({
  ...windowsForList(view, drawn, held ?? undefined),
  view,
});

export const settleView = (view: MapView): void =>
  useViewport.setState((state) => {
    const drawn = windowsForMap(view, state.drawn ?? undefined);
    const list = (state.isListHeld && state.list) || frameFor(view, drawn, state.list);
    return { view, drawn, list };
  });

/** The user took the map in hand, so the list follows it again. */
export const takeMap = (): void =>
  useViewport.setState(({ view, drawn, list, isListHeld }) => ({
    isPlaceChosen: true,
    isListHeld: false,
    list: isListHeld && view && drawn ? frameFor(view, drawn, list) : list,
  }));

export const moveCamera = (move: Partial<Camera>): void =>
  useViewport.setState({ move: { ...move } });

export const select = (selection: Selection | null, needsShowing = false): void =>
  useViewport.setState(({ isListHeld }) => ({
    selection,
    needsShowing,
    isPlaceChosen: true,
    isListHeld: isListHeld || selection !== null,
  }));

export const markShown = (): void => useViewport.setState({ needsShowing: false });

export const resetViewport = (): void =>
  useViewport.setState(({ visit }) => ({ ...START, visit: visit + 1 }));

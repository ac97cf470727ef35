import { create } from 'zustand';
import type { Box } from '@/domain/geo/geo';
import type { Screen } from '@/domain/map/aim';
import type { Camera, Destination } from '@/domain/map/camera';
import type { Selection } from '@/domain/map/selection';
import {
  nextStep,
  startSession,
  type MapEvent,
  type MapSession,
  type PickedFrom,
} from '@/domain/map/session';
import { demo } from '@/lib/demo/demo';

const BERNESE_ALPS: Destination = { lat: 46.56, lon: 7.96 };
export const FIRST_PLACE = demo?.opening ?? BERNESE_ALPS;

// For a summit that is shown on the map before the Map tab has ever been laid out.
const USUAL_SCREEN: Screen = { width: 390, height: 784, freeHeight: 300, lift: 150 };

/** Renderers move the camera when the command's identity changes. */
export const useMapSession = create<MapSession & { command: Camera | null }>(() => ({
  ...startSession(USUAL_SCREEN, FIRST_PLACE),
  command: null,
}));

export const dispatch = (event: MapEvent): void =>
  useMapSession.setState((state) => {
    const { session, command } = nextStep(state, event);
    return session === state ? state : { ...session, command: command ?? state.command };
  });

export const pick = (selection: Selection, from: PickedFrom): void =>
  dispatch({ type: 'picked', selection, from });

export const closeCards = (): void => dispatch({ type: 'closed' });

/** Frames a box above the sheet. An open card stays. */
export const showBox = (box: Box): void => dispatch({ type: 'framed', box });

export const resetMap = (): void => dispatch({ type: 'reset', place: FIRST_PLACE });

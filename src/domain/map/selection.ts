import type { LatLon } from '../geo/geo';
import type { Peak } from '../peaks/peaks';
import { titleOfPlace, type Place } from '../places/places';
import type { Stretch } from '../trails/stretch';
import { WAY_WORDS } from '../trails/traits';
import type { Trail } from '../trails/trails';

/** What a card shows. `at` is the point of a line that was tapped, or is nearest. */
export type Selection =
  | { kind: 'peak'; peak: Peak }
  | { kind: 'place'; place: Place }
  | { kind: 'trail'; trail: Trail; at: LatLon }
  | { kind: 'stretch'; stretch: Stretch; trails: Trail[]; at: LatLon }
  | { kind: 'position' };

export function keyOf(selection: Selection): string {
  switch (selection.kind) {
    case 'peak':
      return selection.peak.key;
    case 'place':
      return selection.place.key;
    case 'trail':
      return selection.trail.key;
    case 'stretch':
      return selection.stretch.key;
    default:
      return selection.kind;
  }
}

export function titleOf(selection: Selection): string {
  switch (selection.kind) {
    case 'peak':
      return selection.peak.name;
    case 'place':
      return titleOfPlace(selection.place);
    case 'trail':
      return selection.trail.name;
    case 'stretch':
      return selection.stretch.name ?? WAY_WORDS[selection.stretch.traits.kind];
    case 'position':
      return 'Your position';
  }
}

export function placeOf(selection: Exclude<Selection, { kind: 'position' }>): LatLon {
  if (selection.kind === 'peak') return selection.peak;
  return selection.kind === 'place' ? selection.place : selection.at;
}

/** A way that is part of one trail stands for it. One that several share, or none, offers each. */
export const selectionOfPath = (stretch: Stretch, trails: Trail[], at: LatLon): Selection =>
  trails.length === 1
    ? { kind: 'trail', trail: trails[0]!, at }
    : { kind: 'stretch', stretch, trails, at };

import { wrapLon, type Box, type LatLon } from '../geo/geo';
import { aimAt, aimAtBox, aimAtSelection, aimUnderBar, isCovered, type Screen } from './aim';
import { OPENING_PITCH, type Camera, type Destination, type MapView } from './camera';
import { isNewHeading, isWorthKeeping, isOld, type Fix } from './fix';
import { frameOf, type Frame } from './frame';
import { readPlace } from './link';
import { keyOf, type Selection } from './selection';
import { windowsForMap, type ViewWindows } from './windows';

/** Who moves the camera. Until someone does, a position fix may. */
export type Steering = 'nobody' | 'user' | 'position' | 'compass';

export type SheetStop = 'peek' | 'half' | 'full';

interface State {
  screen: Screen;
  /** Where the camera rests, or is on its way to. */
  view: MapView;
  steering: Steering;
  /** The open card is the last. Going back uncovers the one that led to it. */
  cards: Selection[];
  /** The view whose list a card was opened from. Closing returns to it, unless the map was moved. */
  listView: MapView | null;
  /** How the map followed the user until a card took the camera. Closing resumes it. */
  paused: Steering | null;
  /** The list slides to this stop each time that the object is a new one. */
  listSlide: { to: SheetStop };
  /** How much of the map's height a sheet covers. */
  covered: number;
  /** A walk is being followed, and its bar is on the map. */
  hasWalk: boolean;
  /** The last box that was asked for, which the sheet must not cover. */
  framed: Box | null;
  nameText: string;
  /** The user has asked for lists from the map's centre, although their position is known. */
  listsFromCentre: boolean;
  fix: Fix | null;
  heading: number | null;
}

export interface MapSession extends State {
  /** The parts of the cache that the map draws. */
  drawn: ViewWindows;
  frame: Frame;
}

export type PickedFrom = 'map' | 'list' | 'card' | 'elsewhere';

export type MapEvent =
  | { type: 'measured'; screen: Screen; lastPlace: Destination }
  | { type: 'rested'; camera: Camera }
  | { type: 'covered'; height: number }
  | { type: 'gesture' }
  /** The user acted on what is in view, so no late fix may take it away. */
  | { type: 'stayed' }
  | { type: 'picked'; selection: Selection; from: PickedFrom; tap?: { ground: LatLon; y: number } }
  | { type: 'back' }
  | { type: 'closed' }
  | { type: 'typed'; text: string }
  | { type: 'originChosen'; listsFromCentre: boolean }
  | { type: 'went'; to: Destination }
  | { type: 'returned'; to: Camera }
  | { type: 'zoomedIn' }
  | { type: 'framed'; box: Box }
  | { type: 'walkChanged'; hasWalk: boolean }
  | { type: 'facedNorth' }
  | { type: 'fix'; fix: Fix | null; now: number }
  | { type: 'heading'; heading: number | null }
  | { type: 'locate' }
  | { type: 'reset'; place: Destination };

interface Step<Session = State> {
  session: Session;
  /** Always a whole camera: iOS zeroes the padding of a move that leaves it out. */
  command: Camera | null;
}

function startAt(screen: Screen, place: Destination): State {
  const { width, height } = screen;
  const level = { ...place, zoom: 0, bearing: 0, pitch: OPENING_PITCH, lift: 0, width, height };
  return {
    screen,
    view: aimAt(level, place),
    steering: 'nobody',
    cards: [],
    listView: null,
    paused: null,
    listSlide: { to: 'peek' },
    covered: 0,
    hasWalk: false,
    framed: null,
    nameText: '',
    listsFromCentre: false,
    fix: null,
    heading: null,
  };
}

const stay = (session: State): Step => ({ session, command: null });

function move(session: State, view: MapView): Step {
  const { lat, lon, zoom, bearing, pitch, lift } = view;
  return { session: { ...session, view }, command: { lat, lon, zoom, bearing, pitch, lift } };
}

/** Closing the card will leave the camera where it is. */
const withNoReturn = (session: State): State => ({ ...session, listView: null, paused: null });

const inHand = (session: State): State => ({ ...withNoReturn(session), steering: 'user' });

const claimed = (session: State): State =>
  session.steering === 'nobody' ? { ...session, steering: 'user' } : session;

export const isFollowing = ({ steering }: State): boolean =>
  steering === 'position' || steering === 'compass';

const lentToCard = (session: State): State => ({
  ...session,
  steering: 'user',
  paused: isFollowing(session) ? session.steering : session.paused,
});

/** Brings the camera to the user, if it is they who steer it. */
function follow(session: State): Step {
  const { view, fix, heading, steering, cards, covered, screen } = session;
  if (!fix || !isFollowing(session)) return stay(session);
  const bearing = steering === 'compass' && heading !== null ? heading : view.bearing;
  const aboveList = covered > screen.height / 3 ? covered / 2 : 0;
  const lift = cards.length > 0 ? screen.lift : aboveList;
  return move(session, { ...view, lat: fix.lat, lon: fix.lon, bearing, lift });
}

function takeFix(session: State, fix: Fix | null, now: number): Step {
  if (fix && !isWorthKeeping(fix, session.fix)) return stay(session);
  if (!fix) return stay({ ...(isFollowing(session) ? inHand(session) : session), fix });
  if (session.steering !== 'nobody') return follow({ ...session, fix });
  // An old fix may be from home, so a fresh one may still move the map.
  const steering = isOld(fix, now) ? 'nobody' : 'user';
  return move({ ...session, fix, steering }, aimAt(session.view, fix, 'orCloser'));
}

function turn(session: State, heading: number | null): Step {
  if (!isNewHeading(heading, session.heading)) return stay(session);
  const next = { ...session, heading };
  return session.steering === 'compass' ? follow(next) : stay(next);
}

/** Follows the user; pressed again it turns with them, and then faces north. */
function locate(session: State): Step {
  const { view, steering, heading, fix } = session;
  const turns = steering === 'position' && heading !== null;
  const next: State = {
    ...withNoReturn(session),
    steering: turns ? 'compass' : 'position',
    listsFromCentre: false,
  };
  if (!fix) return stay(next);
  const bearing = steering === 'compass' ? 0 : view.bearing;
  return follow({ ...next, view: aimAt({ ...view, bearing }, fix, 'orCloser') });
}

function pick(session: State, event: Extract<MapEvent, { type: 'picked' }>): Step {
  const { selection, from, tap } = event;
  const { view, screen, nameText } = session;
  // Going round in a circle of cards leads back, not deeper.
  const seenAt = session.cards.findIndex((card) => keyOf(card) === keyOf(selection));
  const under = from === 'card' ? session.cards.slice(0, seenAt < 0 ? undefined : seenAt) : [];
  const next = { ...claimed(session), cards: [...under, selection] };
  if (from === 'map') {
    if (!tap || !isCovered(screen, tap.y)) return stay({ ...next, listView: null });
    const lifted = { ...view, ...tap.ground, lift: screen.lift };
    return move({ ...lentToCard(next), listView: null }, lifted);
  }
  const aimed = aimAtSelection(view, screen, selection);
  if (from === 'card') return move(lentToCard(next), aimed);
  if (from === 'list' && nameText === '')
    return move({ ...lentToCard(next), listView: view }, aimed);
  // What was looked up stays in view once its card is closed.
  return move({ ...inHand(next), listSlide: { to: from === 'list' ? 'half' : 'peek' } }, aimed);
}

function close(session: State): Step {
  const { cards, view, listView, paused, steering, hasWalk } = session;
  if (cards.length === 0) return stay(session);
  const closed: State = { ...withNoReturn(session), cards: [], steering: paused ?? steering };
  if (hasWalk) closed.listSlide = { to: 'peek' };
  // A walk's bar comes back where the card had lifted the walk to.
  const next = listView ?? (hasWalk && view.lift ? aimUnderBar(view) : null);
  if (paused && session.fix) return follow({ ...closed, view: next ?? view });
  return next ? move(closed, next) : stay(closed);
}

const goTo = (session: State, place: Destination): Step =>
  move(
    { ...inHand(session), cards: [], nameText: '', listSlide: { to: 'peek' } },
    aimAt({ ...session.view, lift: 0 }, place),
  );

function changeText(session: State, nameText: string): Step {
  // Coordinates that come a digit at a time may be unfinished, and wait for Enter.
  const pasted = Math.abs(nameText.length - session.nameText.length) > 1 && readPlace(nameText);
  if (pasted && 'place' in pasted) return goTo(session, pasted.place);
  const listSlide = { to: nameText === '' ? 'half' : 'full' } as const;
  return stay({ ...withNoReturn(claimed(session)), cards: [], nameText, listSlide });
}

function back(session: State): Step {
  const cards = session.cards.slice(0, -1);
  const uncovered = cards[cards.length - 1];
  if (session.cards.length === 0) return changeText(session, '');
  if (!uncovered) return close(session);
  const view = aimAtSelection(session.view, session.screen, uncovered);
  return move({ ...lentToCard(session), cards }, view);
}

function frameBox(session: State, box: Box): Step {
  const view = aimAtBox(session.view, session.screen, box);
  const next = { ...session, framed: { ...box } };
  if (session.cards.length > 0) return move(lentToCard(next), view);
  return move({ ...inHand(next), nameText: '', listSlide: { to: 'peek' } }, view);
}

function measure(session: State, screen: Screen, lastPlace: Destination): Step {
  const size = { width: screen.width, height: screen.height };
  if (session.steering === 'nobody' && !session.fix) {
    return move({ ...session, screen }, startAt(screen, lastPlace).view);
  }
  const listView = session.listView && { ...session.listView, ...size };
  return stay({ ...session, screen, listView, view: { ...session.view, ...size } });
}

function act(session: State, event: MapEvent): Step {
  const { view, screen } = session;
  switch (event.type) {
    case 'measured':
      return measure(session, event.screen, event.lastPlace);
    case 'rested':
      return stay({
        ...session,
        view: { ...view, ...event.camera, lon: wrapLon(event.camera.lon) },
      });
    case 'covered':
      return follow({ ...session, covered: event.height });
    case 'gesture':
      return stay(inHand(session));
    case 'stayed':
      return stay(claimed(session));
    case 'picked':
      return pick(session, event);
    case 'back':
      return back(session);
    case 'closed':
      return close(session);
    case 'typed':
      return changeText(session, event.text);
    case 'originChosen':
      return stay({ ...session, listsFromCentre: event.listsFromCentre });
    case 'went':
      return goTo(session, event.to);
    case 'returned':
      return move(inHand(session), { ...event.to, width: view.width, height: view.height });
    case 'zoomedIn':
      return move(inHand(session), aimAt({ ...view, lift: 0 }, { lat: view.lat, lon: view.lon }));
    case 'framed':
      return frameBox(session, event.box);
    case 'walkChanged':
      if (!event.hasWalk || session.cards.length === 0)
        return stay({ ...session, hasWalk: event.hasWalk });
      return stay({ ...withNoReturn(session), hasWalk: true, nameText: '' });
    case 'facedNorth': {
      const steering = isFollowing(session) ? 'position' : 'user';
      return move({ ...withNoReturn(session), steering }, { ...view, bearing: 0 });
    }
    case 'fix':
      return takeFix(session, event.fix, event.now);
    case 'heading':
      return turn(session, event.heading);
    case 'locate':
      return locate(session);
    case 'reset': {
      const fresh = startAt(screen, event.place);
      return move({ ...fresh, covered: session.covered }, fresh.view);
    }
  }
}

/** Works out what is drawn and listed. What is in memory is kept while it serves. */
function settle(state: State, last?: MapSession): MapSession {
  const { view, listView, fix, listsFromCentre } = state;
  const drawn = last?.view === view ? last.drawn : windowsForMap(view, last?.drawn);
  const isSame =
    last?.listView === null &&
    last.view === view &&
    last.fix === fix &&
    last.listsFromCentre === listsFromCentre;
  // A list that will be returned to keeps its rows, and is framed anew when its view is back.
  const kept = listView || isSame ? last?.frame : undefined;
  const frame = kept ?? frameOf(view, listsFromCentre ? null : fix, drawn, last?.frame);
  return { ...state, drawn, frame };
}

export const startSession = (screen: Screen, place: Destination): MapSession =>
  settle(startAt(screen, place));

/** The whole of the Map tab's behaviour: the next state, and at most one move of the camera. */
export function nextStep(last: MapSession, event: MapEvent): Step<MapSession> {
  const { session, command } = act(last, event);
  return { session: session === last ? last : settle(session, last), command };
}

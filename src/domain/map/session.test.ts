import * as fc from 'fast-check';
import { distanceM } from '../geo/geo';
import { holdsRange } from '../geo/grid';
import { ORIGIN_DRIFT_M } from './nearby';
import { planSearch } from './search-plan';
import { nextStep, startSession } from './session';

const SCREEN = { width: 390, height: 784, freeHeight: 300, lift: 140 };
const HOME = { lat: 46.5, lon: 8, zoom: 12 };
const NOW = 1e12;

const peakAt = (key, lat, lon) => ({ key, lat, lon, elevationM: 2000 });
const HORN = { kind: 'peak', peak: peakAt('horn', 46.52, 8.02) };
const FAR = { kind: 'peak', peak: peakAt('far', 42.6, 1.4) };
const trail = (key, span) => ({
  kind: 'trail',
  trail: { key, bounds: { south: 46.5, west: 8, north: 46.5 + span, east: 8 + span } },
  at: { lat: 46.501, lon: 8.001 },
});
const PATH = trail('path', 0.02);

const picked = (selection, from, y) => ({
  type: 'picked',
  selection,
  from,
  tap: y && { y, ground: { lat: 46.49, lon: 8.01 } },
});
const fix = (lat, lon, at = NOW) => ({
  type: 'fix',
  fix: { lat, lon, at, accuracyM: 5 },
  now: NOW,
});
const heading = (degrees) => ({ type: 'heading', heading: degrees });
const rested = (lat, lon, zoom = 12) => ({
  type: 'rested',
  camera: { lat, lon, zoom, bearing: 0, pitch: 45 },
});
const went = (to) => ({ type: 'went', to });
const typed = (text) => ({ type: 'typed', text });
const FRAMED = { type: 'framed', box: PATH.trail.bounds };
const WALK = { type: 'walkChanged', hasWalk: true };
const [GESTURE, STAYED, BACK, CLOSED, LOCATE, NORTH, ZOOM_IN] =
  'gesture stayed back closed locate facedNorth zoomedIn'.split(' ').map((type) => ({ type }));

const run = (events, place = HOME) =>
  events.reduce(({ session }, event) => nextStep(session, event), {
    session: startSession(SCREEN, place),
  });

// prettier-ignore
test.each([
  ['the first fix centres the map', [fix(47, 9)], { lat: 47, lon: 9 }, { steering: 'user' }],
  ['the second does not', [fix(47, 9), fix(47.1, 9)], null, { fix: { lat: 47.1 } }],
  ['a fresh fix replaces an old one from home', [fix(50, 8, 0), fix(47, 9)], { lat: 47 }, {}],
  ['a fix leaves alone a map that was touched', [GESTURE, fix(47, 9)], null, {}],
  ['or searched', [STAYED, fix(47, 9)], null, {}],
  ['or opened by a link', [went(HOME), fix(47, 9)], null, {}],
  ['a fix dated before the last one still moves the dot', [fix(47, 9), fix(47.001, 9, NOW - 5000)], null, { fix: { lat: 47.001 } }],
  ['a link moves the map each time', [went(FAR.peak), GESTURE, rested(46, 7), went(FAR.peak)], { lat: 42.6, lift: 0 }, {}],
  ['a link closes the card and clears the name', [typed('a'), picked(HORN, 'list'), went(HOME)], HOME, { cards: [], nameText: '' }],
  ['zooming in to search keeps the typed name', [rested(46, 7, 4), typed('a'), ZOOM_IN], { lat: 46, zoom: expect.closeTo(11.6, 0) }, { nameText: 'a' }],
  ['a return restores the whole camera', [went(FAR.peak), { type: 'returned', to: { ...HOME, bearing: 30, pitch: 60, lift: 140 } }], { ...HOME, bearing: 30, pitch: 60, lift: 140 }, {}],
  ['locating with no fix waits for one', [GESTURE, LOCATE], null, { steering: 'position' }],
  ['and goes there', [GESTURE, LOCATE, fix(47, 9)], { lat: 47, lon: 9 }, {}],
  ['after locating the map follows', [fix(47, 9), LOCATE, fix(47.01, 9)], { lat: 47.01 }, {}],
  ['and keeps the user above a raised list', [fix(47, 9), LOCATE, { type: 'covered', height: 400 }], { lat: 47, lift: 200 }, {}],
  ['until it is moved', [fix(47, 9), LOCATE, GESTURE, fix(47.01, 9)], null, { steering: 'user' }],
  ['locating from far out zooms in', [rested(46, 7, 4), GESTURE, fix(47, 9), LOCATE], { zoom: expect.closeTo(11.6, 0) }, {}],
  ['a heading alone turns nothing', [fix(47, 9), LOCATE, heading(90)], null, { heading: 90 }],
  ['a second press turns the map with the user', [fix(47, 9), heading(90), LOCATE, LOCATE, heading(120)], { bearing: 120 }, { steering: 'compass' }],
  ['a tremble of the compass does not', [fix(47, 9), heading(359), LOCATE, LOCATE, heading(1)], null, {}],
  ['a third press faces north', [fix(47, 9), heading(90), LOCATE, LOCATE, LOCATE], { bearing: 0 }, { steering: 'position' }],
  ['with no compass a second press only centres', [fix(47, 9), LOCATE, LOCATE], { lat: 47 }, { steering: 'position' }],
  ['losing access ends following', [fix(47, 9), LOCATE, { type: 'fix', fix: null }], null, { steering: 'user', fix: null }],
  ['a tap high on the map moves nothing', [picked(HORN, 'map', 200)], null, { cards: [HORN] }],
  ['a tap where the card will be lifts that ground', [picked(HORN, 'map', 600)], { lat: 46.49, zoom: 12, lift: 140 }, {}],
  ['a row shows its peak above the card', [picked(HORN, 'list')], { lat: 46.52, zoom: 12, lift: 140 }, { frame: { view: HOME } }],
  ['facing north keeps that lift', [picked(HORN, 'list'), NORTH], { lat: 46.52, lift: 140 }, {}],
  ['closing its card returns to the list’s view', [picked(HORN, 'list'), CLOSED], { ...HOME, lift: 0 }, { cards: [] }],
  ['unless the map was moved', [picked(HORN, 'list'), GESTURE, CLOSED], null, { frame: { view: { lat: 46.52 } } }],
  ['a map that followed waits under a card', [fix(47, 9), LOCATE, picked(HORN, 'list'), fix(47.01, 9)], null, {}],
  ['and follows again when that closes', [fix(47, 9), LOCATE, picked(HORN, 'list'), FRAMED, fix(47.01, 9), CLOSED], { lat: 47.01, lift: 0 }, { steering: 'position' }],
  ['with the compass too, and from a tapped peak’s trail', [fix(47, 9), heading(90), LOCATE, LOCATE, picked(HORN, 'map', 600), picked(PATH, 'card'), heading(120), BACK, BACK], { lat: 47, bearing: 120, lift: 0 }, { steering: 'compass' }],
  ['but not once it was moved by hand', [fix(47, 9), LOCATE, picked(HORN, 'list'), GESTURE, CLOSED], null, { steering: 'user' }],
  ['closing the card of a chosen walk stays on the walk, and lowers the list', [picked(FAR, 'list'), FRAMED, WALK, CLOSED], { lat: expect.closeTo(46.515, 3), lift: 0 }, { listSlide: { to: 'peek' } }],
  ['also where its peak was found by name', [typed('a'), picked(FAR, 'list'), WALK, FRAMED, CLOSED], { lat: expect.closeTo(46.515, 3) }, { nameText: '', listSlide: { to: 'peek' } }],
  ['pasted coordinates go to their place', [typed('42°35′30″N 1°26′37″E')], { lat: expect.closeTo(42.5917, 4), lon: expect.closeTo(1.4436, 4) }, { nameText: '', listSlide: { to: 'peek' } }],
  ['typed ones wait, since more digits may come', [...'42.5, 1.4'].map((_, i) => typed('42.5, 1.4'.slice(0, i + 1))), null, { nameText: '42.5, 1.4', view: HOME }],
  ['the lists can be from the map’s centre', [fix(46.6, 8), GESTURE, rested(46.5, 8), { type: 'originChosen', listsFromCentre: true }], null, { frame: { origin: { lat: 46.5, fix: null } } }],
  ['until the user is located', [fix(46.6, 8), { type: 'originChosen', listsFromCentre: true }, LOCATE], { lat: 46.6 }, { frame: { origin: { fix: { lat: 46.6 } } } }],
  ['an area that is shown lowers the list, whose head speaks of it', [typed('a'), FRAMED], { lift: 140 }, { nameText: '', listSlide: { to: 'peek' } }],
  ['typing raises the list', [typed('far')], null, { listSlide: { to: 'full' } }],
  ['closing a found peak’s card leaves it above the list', [fix(47, 9), LOCATE, typed('far'), picked(FAR, 'list'), CLOSED], null, { view: { lat: 42.6, lift: 140 }, listSlide: { to: 'half' } }],
  ['a fix under the card leaves a wide list its whole ground', [went({ ...HOME, zoom: 3 }), picked(HORN, 'list'), fix(46.5, 8), CLOSED], { zoom: 3 }, { frame: { peaks: { window: { step: 128 } } } }],
  ['a match by name takes the list along', [typed('far'), picked(FAR, 'list'), CLOSED], null, { frame: { origin: { lat: 42.6 } } }],
  ['so does a summit shown from its screen', [picked(FAR, 'elsewhere'), CLOSED], null, { frame: { origin: { lat: 42.6 } } }],
  ['a short trail is fitted', [picked(PATH, 'list')], { lat: expect.closeTo(46.51), zoom: expect.closeTo(12.3, 0) }, {}],
  ['a long one is shown where it is nearest, with the other paths', [picked(trail('long', 1), 'list')], { lat: 46.501, zoom: 11 }, {}],
  ['back from a trail returns to the peak that led to it', [picked(HORN, 'map', 200), picked(PATH, 'card'), BACK], { lat: 46.52 }, { cards: [HORN] }],
  ['a circle of cards does not pile up', [picked(HORN, 'list'), picked(PATH, 'card'), picked(HORN, 'card')], { lat: 46.52 }, { cards: [HORN] }],
  ['back closes the card before it clears the name', [typed('a'), picked(HORN, 'list'), BACK], null, { cards: [], nameText: 'a' }],
  ['and then clears it', [typed('a'), BACK], null, { nameText: '' }],
  ['a reset forgets everything', [fix(47, 9), picked(FAR, 'list'), { type: 'reset', place: HOME }], HOME, { cards: [], fix: null, steering: 'nobody' }],
])('%s', (_, events, command, session) => {
  expect(run(events)).toMatchObject({ command, session });
});

test('the map opens with paths drawn and a close search, at any latitude and size', () => {
  const size = fc.record({
    width: fc.integer({ min: 300, max: 900 }),
    height: fc.integer({ min: 500, max: 1300 }),
  });
  fc.assert(
    fc.property(fc.integer({ min: -8000, max: 8000 }), size, (lat, screen) => {
      const { frame, drawn } = startSession(
        { ...SCREEN, ...screen },
        { lat: lat / 100, lon: 8.013 },
      );
      expect([frame.kind, drawn.paths !== null, frame.view.zoom < 13.5]).toEqual([
        'close',
        true,
        true,
      ]);
    }),
  );
});

test('whatever happens, the list, its origin and the status line speak of the ground in view', () => {
  const degrees = (middle) => fc.integer({ min: -100, max: 100 }).map((n) => middle + n / 100);
  const place = fc.record({
    lat: degrees(46.5),
    lon: degrees(8),
    zoom: fc.integer({ min: 3, max: 17 }),
  });
  const event = fc.oneof(
    fc.constantFrom(
      GESTURE,
      STAYED,
      BACK,
      CLOSED,
      LOCATE,
      NORTH,
      ZOOM_IN,
      typed('a'),
      typed(''),
      heading(90),
      heading(null),
    ),
    fc
      .tuple(
        fc.constantFrom(HORN, FAR, PATH),
        fc.constantFrom('map', 'list', 'card', 'elsewhere'),
        fc.constantFrom(100, 700),
      )
      .map((how) => picked(...how)),
    place.map(({ lat, lon, zoom }) => rested(lat, lon, zoom)),
    place.map(({ lat, lon }) => fix(lat, lon)),
    place.map(went),
    place.map((to) => ({ type: 'reset', place: to })),
    place.map((lastPlace) => ({ type: 'measured', screen: { ...SCREEN, height: 600 }, lastPlace })),
    fc.constantFrom(FRAMED, WALK),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 30 }), (events) => {
      let session = startSession(SCREEN, HOME);
      let camera = session.view;
      for (const each of events) {
        const step = nextStep(session, each);
        session = step.session;
        camera = step.command ?? each.camera ?? camera;
        const { view, frame, cards } = session;
        expect([view.lat, view.lon, view.zoom]).toEqual([camera.lat, camera.lon, camera.zoom]);
        if (step.command) expect(Object.values(step.command).every(Number.isFinite)).toBe(true);
        // Under a card the list is hidden.
        if (cards.length > 0) continue;
        expect(frame.box).toEqual(planSearch(view).box);
        const from = frame.origin.fix ? session.fix : view;
        expect([frame.origin.lat, frame.origin.lon]).toEqual([from.lat, from.lon]);
        expect(holdsRange(frame.peaks.window, frame.peaks.range)).toBe(true);
        expect(distanceM(frame.anchor, from)).toBeLessThanOrEqual(ORIGIN_DRIFT_M);
      }
    }),
  );
});

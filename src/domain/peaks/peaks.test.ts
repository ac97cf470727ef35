import { peak } from '@test/records';
import { rangeAround } from '../geo/grid';
import { peakFeatures } from '../map/features';
import { nameKeys } from '../names/name-search';
import { listPeaks, originFor } from '../map/nearby';
import { peaksInBox } from './peaks';
import { pickTapped } from '../map/tap';

const BOX = { south: 46, west: 7, north: 47, east: 9 };
const METRE = 1 / 111_195;
const cached = (osmId, metresNorth, ...names) => ({
  osmId,
  name: names[0] ?? null,
  letters: nameKeys(names).letters,
  elevationM: 2000,
  lat: 46.5 + metresNorth * METRE,
  lon: 8,
});
const saved = peak({ summitId: 's', isFavourite: true });
const manual = peak({ key: 'm', summitId: 'm', osmId: null, name: 'MITTELHÖRN' });
const keys = (...args) => peaksInBox(BOX, ...args).map(({ key }) => key);

describe('a saved summit and a cached peak', () => {
  test('are one marker by id, however far apart, and the journal’s copy shows', () => {
    expect(peaksInBox(BOX, [cached(1, 900, 'Renamed')], [saved])).toEqual([saved]);
  });
  test('are one within 100 m under a shared name, across a cell’s edge and for manual summits too', () => {
    expect(keys([cached(9, -99, 'Other', 'Mittelhorn')], [saved])).toEqual(['peak-1']);
    expect(keys([cached(9, 3, 'Mittelhorn')], [manual])).toEqual(['m']);
  });
  test('are two when farther, differently named, or unnamed', () => {
    expect(keys([cached(9, 101, 'Mittelhorn')], [saved])).toHaveLength(2);
    expect(keys([cached(9, 3, 'Mittelhorn Süd')], [saved])).toHaveLength(2);
    expect(keys([cached(9, 3)], [{ ...saved, name: 'Unnamed peak' }])).toHaveLength(2);
  });
  test('pair off one to one among twin towers', () => {
    expect(keys([cached(9, 5, 'Mittelhorn'), cached(1, 20, 'Mittelhorn')], [saved])).toEqual([
      'peak-1',
      'peak-9',
    ]);
    expect(keys([cached(8, 20, 'Mittelhorn'), cached(9, 5, 'Mittelhorn')], [manual])).toEqual([
      'm',
      'peak-8',
    ]);
  });
});

test('labels rank saved over named over higher, then by id, in the chosen unit', () => {
  const peaks = [
    peak({ osmId: '6', name: 'Unnamed peak', elevationM: 4000 }),
    peak({ osmId: '5', elevationM: null }),
    peak({ osmId: '4', elevationM: 1100 }),
    peak({ osmId: '3', elevationM: 1100 }),
    peak({ osmId: '2', elevationM: 10, summitId: 's', ascentCount: 1, isFavourite: true }),
  ];
  expect(
    peakFeatures(peaks, 'imperial').features.map(({ properties: p }) => [
      p.key,
      p.state,
      p.name + p.height,
    ]),
  ).toEqual([
    ['peak-2', 'both', 'Mittelhorn\n33 ft'],
    ['peak-3', 'other', 'Mittelhorn\n3,609 ft'],
    ['peak-4', 'other', 'Mittelhorn\n3,609 ft'],
    ['peak-5', 'other', 'Mittelhorn'],
    ['peak-6', 'other', '13,123 ft'],
  ]);
});

test('the list orders by nearest or highest, and can leave out the climbed', () => {
  const peaks = [
    peak({ name: 'far', lat: 46.6, elevationM: 3000, ascentCount: 1 }),
    peak({ name: 'near', elevationM: null }),
    peak({ name: 'between', lat: 46.55, elevationM: -20 }),
    peak({ name: 'outside', lat: 48 }),
  ];
  const names = (order, unclimbedOnly) =>
    listPeaks(peaks, rangeAround(BOX), peak(), { order, unclimbedOnly }).map(({ name }) => name);
  expect(names('nearest', false)).toEqual(['near', 'between', 'far']);
  expect(names('highest', false)).toEqual(['far', 'between', 'near']);
  expect(names('highest', true)).toEqual(['between', 'near']);
});

test('distances are from the user up to 50 km from the map’s centre', () => {
  const centre = { lat: 46.5, lon: 8 };
  expect(originFor(centre, { lat: 46.9, lon: 8 })).toEqual({ lat: 46.9, lon: 8, isUser: true });
  expect(originFor(centre, { lat: 47, lon: 8 })).toEqual({ ...centre, isUser: false });
  expect(originFor(centre, null).isUser).toBe(false);
});

test('a tap takes the nearest peak in reach, and a peak before the nearest trail', () => {
  const peaks = [peak({ osmId: '1' }), peak({ osmId: '2' })];
  const trail = (id, lon) => ({ id, ways: [{ points: Float64Array.of(lon, 46, lon, 47) }] });
  const pick = (...away) =>
    pickTapped(
      {
        ground: { lat: 46.5, lon: 8 },
        labelKeys: [],
        trailIds: [1, 2],
        markers: away.map((pointsAway, i) => ({ key: peaks[i].key, pointsAway })),
      },
      peaks,
      [trail(1, 8.002), trail(2, 7.999)],
    );
  expect(pick(20, 6).peak).toBe(peaks[1]);
  expect(pick(30).trail.id).toBe(2);
});

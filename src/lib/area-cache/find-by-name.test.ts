import { range, search, searchClose, storeRegion } from '@test/cache';
import { node, place, route, valley, way } from '@test/osm';
import { peak } from '@test/records';
import { describeWithShared, sharedJson } from '@test/shared-data';
import { findByName } from './find-by-name';

const HERE = { lat: 46.5, lon: 8 };
const said = ({ items }) =>
  items.map(({ item, otherName }) => (otherName ? `${item.name} (${otherName})` : item.name));
const peaksFor = async (text, saved = []) => said((await findByName(text, HERE, saved)).peaks);
const manual = (name, lat) => peak({ key: name, summitId: name, osmId: null, name, lat, lon: 8.3 });

// Each list is in the order wanted, and is laid out with its best match farthest away.
describe.each([
  ['horn', ['Horn', 'Grosses Horn', 'Hornspitze', 'Matterhorn']],
  [
    'pic negre',
    [
      'Pic Negre',
      'Pic Negre d’Urgell',
      'Pic Negrell',
      'Negre Pic',
      'Pica de Negret',
      'Negre',
      'Tossal Negre',
      'Roc Negrell',
      'Montnegre',
    ],
  ],
])('closer matches to %j come first', (text, names) => {
  const latOf = (i) => 46.59 - i / 100;

  test('among cached peaks', async () => {
    await search([
      node(99, 46.5, 8, { name: 'Pic Blanc' }),
      ...names.map((name, i) => node(i + 1, latOf(i), 8, { name })),
    ]);
    expect(await peaksFor(text)).toEqual(names);
  });

  test('when every other one is only in the journal', async () => {
    await search(names.flatMap((name, i) => (i % 2 ? [] : node(i + 1, latOf(i), 8, { name }))));
    const saved = names.flatMap((name, i) => (i % 2 ? manual(name, latOf(i)) : []));
    expect(await peaksFor(text, saved)).toEqual(names);
  });
});

test('a match on another name shows that name, and typed text stays text', async () => {
  await search(valley());
  expect(await peaksFor('grande cima')).toEqual(['Große Zinne (Cima Grande)']);
  expect(await peaksFor('zinne')).toEqual(['Große Zinne']);
  for (const text of [
    "x' OR 1=1 --",
    '%',
    '*?[a]zzz',
    'abcdefghij'.repeat(12),
    'horn '.repeat(5000) + 'x',
  ]) {
    expect((await peaksFor(text)).length).toBe(text.startsWith('horn') ? 1 : 0);
  }
});

test('a saved summit is found once, by its own name or its cached twin’s', async () => {
  await search(valley());
  const saved = [peak({ summitId: 's', name: 'Old Horn' }), manual('Cape Horn', -56)];
  expect(await peaksFor('horn', saved)).toEqual(['Old Horn', 'Cape Horn']);
  expect(await peaksFor('mittel', saved)).toEqual(['Old Horn (Mittelhorn)']);
});

test('a neighbour of the same height stands for a saved summit only once its own node is gone', async () => {
  const neighbour = node(2, 46.50005, 8, { name: 'Nadel', ele: '2944.8' });
  const saved = [peak({ summitId: 's' })];
  await search([valley()[0], neighbour]);
  expect(await peaksFor('nadel', saved)).toEqual(['Nadel']);
  await search([neighbour]);
  expect(await peaksFor('nadel', saved)).toEqual(['Mittelhorn (Nadel)']);
});

test('trails, routes by their ref, and places are found too', async () => {
  await searchClose([
    ...valley(),
    way(9, null, [
      [46.51, 8],
      [46.52, 8],
    ]),
    route(1, [9], { name: 'Senda Pirenaica', ref: 'GR 11' }),
    place(1, 46.55, 8, { tourism: 'alpine_hut', name: 'Refugi de Coma', 'name:de': 'Komahütte' }),
    place(2, 46.5, 8, { amenity: 'parking' }),
  ]);
  const found = async (text, what) => said((await findByName(text, HERE, []))[what]);
  expect(await found('weg', 'trails')).toEqual(['Hornweg', 'Talweg']);
  expect(await found('gr11', 'trails')).toEqual(['Senda Pirenaica (GR 11)']);
  expect(await found('refugi', 'places')).toEqual(['Refugi de Coma']);
  expect(await found('komahuette', 'places')).toEqual(['Refugi de Coma (Komahütte)']);
});

test.each(['mittelhorm', 'nittelhorn', 'mitelhorn', 'mittelhhorn', 'mount mittlhorn'])(
  '%j finds the name that is one letter off, in the cache and the journal',
  async (text) => {
    await search(valley());
    const found = await findByName(text, HERE, [manual('Kleines Mittelhorn', 46.5)]);
    expect([said(found.peaks), found.allowsTypo]).toEqual([
      ['Mittelhorn', 'Kleines Mittelhorn'],
      true,
    ]);
  },
);

test('no typo is assumed where anything matches as typed, nor in a number, nor twice in a word', async () => {
  await search([
    ...valley(),
    node(8, 46.55, 8, { name: 'Talberg' }),
    node(9, 46.56, 8, { name: 'Punkt 2011' }),
  ]);
  expect(await peaksFor('talwerg')).toEqual(['Talberg']);
  for (const text of ['talwe', 'punkt 2012', 'mitelhorm']) expect(await peaksFor(text)).toEqual([]);
});

test('a typo is forgiven from anywhere, but in a very large cache only nearby', async () => {
  const FAR = { lat: 50, lon: 0 };
  const hut = place(1, 46.55, 8, { tourism: 'alpine_hut', name: 'Konkordia' });
  const kindsFound = (from) =>
    Promise.all(
      ['mitelhorn', 'talwek', 'concordia', 'konkordja'].map(
        async (text) => (await findByName(text, from, [])).best,
      ),
    );
  await searchClose([...valley(), hut]);
  expect(await kindsFound(FAR)).toEqual(['peaks', 'trails', null, 'places']);
  const hills = Array.from({ length: 20_000 }, (_, i) =>
    node(100 + i, (i % 200) / 500, i / 50_000),
  );
  await search(hills, range(0, 0, 0.4, 0.4));
  expect(await kindsFound(HERE)).toEqual(['peaks', 'trails', null, 'places']);
  expect(await kindsFound(FAR)).toEqual([null, null, null, null]);
});

test('a kind of place is found by its plain words, nearest first, named or not', async () => {
  await searchClose([
    node(1, 46.5, 8, { name: 'Water' }),
    place(2, 46.501, 8, { place: 'village', name: 'Waterloo' }),
    place(3, 46.53, 8, { amenity: 'drinking_water' }),
    place(4, 46.52, 8, { natural: 'spring', name: 'Font Freda' }),
    place(5, 46.55, 8, { amenity: 'shelter' }),
    place(6, 46.54, 8, { tourism: 'alpine_hut', name: 'Cabane' }),
    place(7, 46.56, 8, { amenity: 'parking' }),
  ]);
  for (const [text, kinds] of [
    ['Water', ['spring', 'water', 'village']],
    ['drinking water', ['water']],
    ['shelter', ['hut', 'shelter']],
    ['huts', ['hut']],
    ['parking', ['parking']],
    ['car park', ['parking']],
  ]) {
    const { best, places } = await findByName(text, HERE, []);
    expect([best, places.items.map(({ item }) => item.kind)]).toEqual(['places', kinds]);
  }
});

test('a long list of matches holds the nearest, and says that there are more', async () => {
  await search(
    Array.from({ length: 150 }, (_, i) => node(i + 1, 46.59 - i / 1e4, 8, { name: `Tower ${i}` })),
  );
  const { items, hasMore } = (await findByName('tower', HERE, [])).peaks;
  expect([items.length, items[0].item.name, hasMore]).toEqual([100, 'Tower 149', true]);
  for (const letter of ['t', 'w']) expect(await peaksFor(letter)).toEqual(said({ items }));
});

test('nearness goes the short way round the earth', async () => {
  const towers = Array.from({ length: 110 }, (_, i) =>
    node(i + 2, 0.01, 170 + i / 1e4, { name: 'Tower' }),
  );
  await search(towers, range(0, 170, 0.02, 170.02));
  await search([node(1, 0.01, -179.99, { name: 'Tower' })], range(0, -180, 0.02, -179.98));
  const { peaks } = await findByName('tower', { lat: 0, lon: 179.9 }, []);
  expect(peaks.items[0].item.osmId).toBe('1');
});

test('a search that was overtaken fails, and so never passes for one that found nothing', async () => {
  await search(valley());
  await expect(findByName('horn', HERE, [], AbortSignal.abort())).rejects.toThrow('overtaken');
});

describeWithShared('on real ground', () => {
  const ARINSAL = { lat: 42.572, lon: 1.484 };
  const first = async (text, what) => said((await findByName(text, ARINSAL, []))[what])[0];

  test('names are found as hikers type them', async () => {
    await storeRegion('andorra-full', 'close');
    await storeRegion('adirondacks');
    expect(await first('pic comapedrosa', 'peaks')).toBe('Pic de Comapedrosa');
    expect(await first('mt algonquin', 'peaks')).toBe('Algonquin Peak');
    expect(await first('gr11', 'trails')).toMatch(/^GR ?11 /);
    expect(await first('GRP', 'trails')).toBe('GRP La volta a Andorra');
    expect(await first('refugi', 'places')).toMatch(/^Refugi /);
    expect(await first('Arinsal', 'places')).toBe('Arinsal');
    for (const [text, name] of [
      ['Refugi de Comapedrosa', /^Refugi de Comapedrosa$/],
      ['refugi de comapedrossa', /^Refugi de Comapedrosa$/],
      ['cami del canal', /^Cam. del Canal$/i],
      ['comapedrossa', /^Pic de Comapedrosa$/],
      ['serera', /^Pic de (la )?Serrera$/],
    ]) {
      const found = await findByName(text, ARINSAL, []);
      expect(said(found[found.best])[0]).toMatch(name);
    }
  });

  test('every peak of Andorra is found without its de, del and la, and backwards', async () => {
    await storeRegion('andorra');
    const named = sharedJson('andorra/overpass.json').elements.filter(
      (it) => it.type === 'node' && it.tags.name,
    );
    expect(named).toHaveLength(158);
    for (const { id, tags, lat, lon } of named) {
      const words = tags.name.split(' ').filter((word) => !/^(de|del|la)$/.test(word));
      const { peaks } = await findByName(words.reverse().join(' '), { lat, lon }, []);
      expect(peaks.items.slice(0, 3).map(({ item }) => Number(item.osmId))).toContain(id);
    }
  });
});

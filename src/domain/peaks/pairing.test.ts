import { peak } from '@test/records';
import { describeWithShared, sharedText } from '@test/shared-data';
import { decodeReply } from '@/lib/overpass/decode';
import { nameKeys } from '../names/name-search';
import { peaksInBox, peaksWithSavedState } from './pairing';

const BOX = { south: 46, west: 7, north: 47, east: 9 };
const METRE = 1 / 111_195;
const cached = (osmId, metresNorth, elevationM, ...names) => ({
  osmId,
  name: names[0] ?? null,
  letters: nameKeys(names).letters,
  elevationM,
  prominenceM: null,
  lat: 46.5 + metresNorth * METRE,
  lon: 8,
});
const saved = peak({ summitId: 's', name: 'Pic Mittelhorn', elevationM: 2000, isFavourite: true });
const manual = { ...saved, key: 'm', summitId: 'm', osmId: null, name: 'PIC MITTELHÖRN' };
const keys = (...args) => peaksInBox(BOX, ...args).map(({ key }) => key);

test('a summit and its own node are one marker, however far apart, and the journal’s copy shows', () => {
  expect(peaksInBox(BOX, [cached(1, 9000, 5, 'Renamed')], [saved])).toEqual([saved]);
});

test('a peak that moved into a box is not drawn as new while its saved copy lies outside', () => {
  expect(keys([cached(1, 0, 2000, 'Pic Mittelhorn')], [{ ...saved, lat: 47.5 }])).toEqual([]);
  const edge = { ...BOX, south: 46.5 + 300 * METRE };
  expect(peaksInBox(edge, [cached(9, 630, 2000, 'Pic Mittelhorn')], [saved])).toEqual([]);
});

test.each([
  [1, -99, 2050, ['Other', 'Pic Mittelhorn']],
  [2, 101, 2050, ['Pic Mittelhorn']],
  [1, 630, 2000.4, ['Pic Mittelhorn']],
  [2, 476, 2002, ['Pic Mittelhorn']],
  [2, 630, null, ['Pic Mittelhorn']],
  [2, 1010, 2000, ['Pic Mittelhorn']],
  [1, 0.5, 2000, ['Renamed']],
  [2, 11, 2000, ['Renamed']],
  [2, 0.5, 2002, ['Next tower']],
  [2, 0.5, null, ['Next tower']],
  [1, 55, 2000, ['Mittelhorn/Corno']],
  [2, 55, 2000, ['Pic Negre']],
  [2, 3, 1990, ['Pic Mittelhorn Süd']],
  [1, 1, null, []],
  [2, 3, null, []],
])(
  '%d marker(s) once its id is gone, with a node %d m off, %j m high, named %j',
  (count, metres, height, names) => {
    for (const summit of [saved, manual]) {
      expect(keys([cached(9, metres, height, ...names)], [summit])).toHaveLength(count);
    }
  },
);

test('twin towers pair off one to one, the nearest first', () => {
  const tower = (osmId, metres) => cached(osmId, metres, 2000, 'Pic Mittelhorn');
  expect(keys([tower(9, 5), tower(1, 20)], [saved])).toEqual(['peak-1', 'peak-9']);
  expect(keys([tower(8, 20), tower(9, 5)], [manual])).toEqual(['m', 'peak-8']);
  const second = { ...manual, key: 'n', lat: 46.5 + 6 * METRE };
  expect(peaksWithSavedState([tower(8, 20), tower(9, 5)], [manual, second])).toEqual([
    manual,
    second,
  ]);
});

describeWithShared('on real ground', () => {
  async function peaksOf(region) {
    const { peaks } = await decodeReply(sharedText(`${region}/overpass.json`));
    const keyed = ({ name, otherNames }) => nameKeys([name ?? '', ...otherNames]).letters;
    return peaks.map((it) => ({ ...it, letters: keyed(it) }));
  }
  const climbed = (peaks) =>
    peaksWithSavedState(peaks, []).map((it) => ({ ...it, summitId: it.key }));

  test('summits climbed in 2013 are still one each in 2021', async () => {
    const now = await peaksOf('andorra');
    const shown = peaksWithSavedState(now, climbed(await peaksOf('andorra-2013')));
    const madeAnew = shown.flatMap(({ osmId, name }, i) =>
      Number(osmId) === now[i].osmId ? [] : `${name} → ${now[i].name}`,
    );
    expect(madeAnew.sort()).toEqual([
      "Pic d'Enclar → Bony de la Pica",
      'Pic de Montestaure → Pic de Montestaure',
      'Pic de Perafita → Pic de Perafita',
      'Pic de Ransol → Pic de Ransol',
      'Pic de Tristagne → Tristaina/Tristagne',
      "Pic de l'Albeille → Pic de l'Albeille",
      'Pic de la Serrera → Pic de la Serrera',
      'Pic del Port Vell → Pic del Port Vell',
      'Tossa Plana de Lles → Tossa Plana de Lles',
    ]);
  });

  test('no other rock tower is taken for a climbed neighbour that has left the map', async () => {
    const towers = await peaksOf('saxon-switzerland');
    const taken = climbed(towers).flatMap((summit, i) => {
      const others = towers.filter((it, at) => at !== i && Math.abs(it.lat - summit.lat) < 0.01);
      const twin = others[peaksWithSavedState(others, [summit]).indexOf(summit)];
      return twin ? `${summit.name} → ${twin.name}` : [];
    });
    // Two towers are mapped twice, each node with the other's name among its own.
    expect(taken.sort()).toEqual([
      'Andesit → Andezit',
      'Grenzwächter → Strážce hranic',
      'Strážce hranic → Grenzwächter',
    ]);
  });
});

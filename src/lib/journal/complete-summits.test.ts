import { search } from '@test/cache';
import { node } from '@test/osm';
import { peak } from '@test/records';
import { completeSummits } from './complete-summits';
import { listSavedSummits, setFavourite } from './summits';

const saved = async () =>
  (await listSavedSummits())
    .map(({ osmId, name, elevationM, lat }) => [osmId, name, elevationM, lat])
    .sort();

test('a saved summit takes a name or height that it lacks, and keeps those it has', async () => {
  await setFavourite(
    peak({ osmId: '1', name: 'Unnamed peak', elevationM: 1000, lat: 46.41 }),
    true,
  );
  await setFavourite(peak({ osmId: '2', name: 'Old name', elevationM: null, lat: 46.44 }), true);
  await setFavourite(peak({ osmId: '3', name: 'Made anew', elevationM: null, lat: 46.47 }), true);
  await setFavourite(peak({ osmId: '4', name: 'Unnamed peak', elevationM: null, lat: 46.5 }), true);
  expect(await completeSummits()).toBe(false);
  await search([
    node(1, 46.59, 8, { name: 'Named and moved', ele: '1010' }),
    node(2, 46.44, 8, { name: 'New name', ele: '2000' }),
    node(30, 46.47, 8, { name: 'Made anew', ele: '3000' }),
    node(4, 46.5, 8),
    node(5, 46.5, 8, { name: 'Next tower', ele: '500' }),
  ]);
  expect(await completeSummits()).toBe(true);
  expect(await saved()).toEqual([
    ['1', 'Named and moved', 1000, 46.41],
    ['2', 'Old name', 2000, 46.44],
    ['3', 'Made anew', 3000, 46.47],
    ['4', 'Unnamed peak', null, 46.5],
  ]);
  expect(await completeSummits()).toBe(false);
});

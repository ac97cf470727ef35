import { range, search } from '@test/cache';
import { node } from '@test/osm';
import { readPeaks } from './read-peaks';

beforeEach(() =>
  search([
    node(1, 46.405, 7.925, { ele: '100' }),
    node(2, 46.425, 7.945, { ele: '200' }),
    node(3, 46.445, 7.925, { ele: '300' }),
    node(4, 46.565, 8.085),
  ]),
);

const idsIn = async (window) =>
  (await readPeaks({ bottom: 6656, top: 6912, left: 9216, right: 9472, ...window }))
    .map(({ osmId }) => osmId)
    .sort();

test('zoomed out, the highest of each grid cell stays', async () => {
  expect(await idsIn({ step: 2 })).toEqual([2, 3, 4]);
  expect(await idsIn({ step: 4 })).toEqual([3, 4]);
  expect(await idsIn({ step: 256 })).toEqual([3]);
});

test('the near part of a window has every peak, once', async () => {
  expect(await idsIn({ step: 4, near: range(46.4, 7.9, 46.46, 7.94) })).toEqual([1, 3, 4]);
});

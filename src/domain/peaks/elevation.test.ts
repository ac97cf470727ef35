import { describeWithShared, sharedJson } from '@test/shared-data';
import { readElevationTag } from './elevation';

test.each([
  ['812', 812],
  [' 812,5 ', 812.5],
  ['1 204', 1204],
  ['1\u202f204 M', 1204],
  ["4'478", 4478],
  ['4’478 m ü. M.', 4478],
  ['3.718,5', 3718.5],
  ['3,718.5 metres', 3718.5],
  ['3718 m s.n.m.', 3718],
  ['5642 м', 5642],
  ['３７７６ｍ', 3776],
  ['−28', -28],
  ['14,411 ft', 4392.47],
  ['14411feet', 4392.47],
  ['6288′', 1916.58],
  ['455.125', 455.125],
  ['1500 ; 1512', 1500],
  ['1500 m (4921 ft)', 1500],
])('%j is %d m', (tag, metres) => {
  expect(readElevationTag(tag)).toBeCloseTo(metres, 1);
});

test.each([
  '3.718',
  '3.718 m',
  '8901',
  '-501',
  '14,411',
  '~900',
  'ca. 900',
  '900-950',
  '1e3',
  '0x10',
  '2 km',
  'NaN',
  'Infinity',
  '1,2,3',
  '12 34',
  '?',
  ' ',
])('%j is unknown', (tag) => expect(readElevationTag(tag)).toBeNull());

describeWithShared('spellings from OpenStreetMap', () => {
  test('each is read as labelled', () => {
    for (const { ele, metres } of sharedJson('ele-spellings.json')) {
      expect([ele, readElevationTag(ele)]).toEqual([
        ele,
        metres === null ? null : expect.closeTo(metres, 1),
      ]);
    }
  });
});

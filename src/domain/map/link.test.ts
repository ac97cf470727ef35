import { readMapLink, readPlace } from './link';

test('a link gives a place, or the reason why not', () => {
  expect(readMapLink({})).toBeNull();
  expect(readMapLink({ lat: '42,59', lon: ' 1.44', zoom: '99' })).toEqual({
    place: { lat: 42.59, lon: 1.44, zoom: 18 },
  });
  expect(readMapLink({ lat: '0', lon: '0' })).toEqual({ place: { lat: 0, lon: 0 } });
  expect(readMapLink({ lat: '91', lon: '1' })).toEqual({
    error: 'Latitude must be between −90 and 90.',
  });
  expect(readMapLink({ lat: '42' })).toEqual({ error: expect.stringContaining('Longitude') });
});

test.each([
  ['42.5795, 1.4790', { place: { lat: 42.5795, lon: 1.479 } }],
  ['-32.6532 -70.0109', { place: { lat: -32.6532, lon: -70.0109 } }],
  ['46.48500° N, 7.98500° W', { place: { lat: 46.485, lon: -7.985 } }],
  ['95.1, 8.2', { error: 'Latitude must be between −90 and 90.' }],
  ['GR 11', null],
  ['E5 12', null],
  ['42.5795', null],
  ['', null],
])('%j in the name field is read as %j', (text, read) => {
  expect(readPlace(text)).toEqual(read);
});

import { readMapLink } from './link';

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

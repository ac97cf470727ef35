import { roundDistance } from './scale';

test.each([
  [999, 'metric', 500, '500 m'],
  [1000, 'metric', 1000, '1 km'],
  [29_000, 'metric', 20_000, '20 km'],
  [45, 'metric', 30, '30 m'],
  [400, 'imperial', 304.8, '1,000 ft'],
  [1610, 'imperial', 1609.3, '1 mi'],
  [9000, 'imperial', 8046.7, '5 mi'],
])('a bar of at most %d m, %s, is %d m long and reads %s', (most, units, metres, words) => {
  expect(roundDistance(most, units)).toEqual({ metres: expect.closeTo(metres, 0), words });
});

import { distanceM, headingTo } from './geo';
import { distanceToLineM, NearestPoint } from './nearest';

test('distance and heading from Mont Blanc to the Matterhorn', () => {
  const [from, to] = [
    { lat: 45.8326, lon: 6.8652 },
    { lat: 45.9764, lon: 7.6586 },
  ];
  expect(distanceM(from, to) / 1000).toBeCloseTo(63.4, 0);
  expect(headingTo(from, to)).toBeCloseTo(75, 0);
});

test('a line is nearest between its points, or else at an end', () => {
  const line = Float64Array.of(7.95, 46.499, 8.05, 46.499);
  expect(distanceToLineM({ lat: 46.501, lon: 8 }, line)).toBeCloseTo(222.4, 0);
  expect(distanceToLineM({ lat: 46.499, lon: 8.06 }, line)).toBeCloseTo(765.4, 0);
});

test('the nearest point is found the short way round the earth', () => {
  const nearest = new NearestPoint({ lat: 0, lon: 179.9 });
  nearest.tryLine([170, 0, 171, 0]);
  nearest.tryLine([-179.8, 0, -179.9, 0]);
  expect(nearest.found().place).toEqual({ lat: 0, lon: expect.closeTo(-179.9, 6) });
});

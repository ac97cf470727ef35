import { axisTicks } from './axis';

test('axes have whole, round ticks', () => {
  expect(axisTicks(0, 0)).toEqual([0, 1]);
  expect(axisTicks(0, 1100)).toEqual([0, 500, 1000, 1500]);
  expect(axisTicks(104, 154)).toEqual([100, 120, 140, 160]);
});

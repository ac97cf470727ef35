import { joinWays } from './join';

const way = (osmId, name, ...lonLats) => ({ osmId, name, points: Float64Array.from(lonLats) });
const joined = async (named, steps = []) =>
  (await joinWays(named, steps)).map((ways) => ways.map(({ osmId }) => osmId));

test('ways of one name join at any shared point; other names and far namesakes do not', async () => {
  expect(
    await joined([
      way(5, 'A', 8.1, 46.1, 8.3, 46.3),
      way(1, 'A', 8, 46, 8.1, 46.1, 8.2, 46.1),
      way(2, 'A', 8.5, 46.5, 8.4, 46.4),
      way(7, 'A', 8.3, 46.3, 8.4, 46.4),
      way(3, 'B', 8, 46, 8.1, 46),
      way(4, 'A', 8.01, 46, 8, 45.9),
    ]),
  ).toEqual([[1, 2, 5, 7], [4], [3]]);
});

test.each([
  ['48 m north', 0, 0.00043, [[1, 2]]],
  ['48 m west', -0.00062, 0, [[1, 2]]],
  ['53 m north', 0, 0.00048, [[1], [2]]],
  ['53 m east', 0.00069, 0, [[1], [2]]],
])('a way that starts %s of another’s end', async (_, east, north, trails) => {
  const ways = [way(1, 'A', 8, 45.9, 8, 46), way(2, 'A', 8 + east, 46 + north, 8, 46.1)];
  expect(await joined(ways)).toEqual(trails);
});

test('a branch that ends just short of the middle of a way joins it, in either order', async () => {
  for (const [main, branch] of [
    [1, 2],
    [2, 1],
  ]) {
    const ways = [
      way(main, 'A', 8, 78, 8, 78.1, 8, 78.2),
      way(branch, 'A', 8.002, 78.1, 8.1, 78.1),
    ];
    expect(await joined(ways)).toEqual([[1, 2]]);
  }
});

test.each([
  ['Camí dels Vilars', 'Cami dels vilars', 1],
  ['GR 11', 'GR-11', 1],
  ['Weg 1-2', 'Weg 12', 2],
  ['▲', '●', 2],
])('touching ways named %s and %s make %d', async (one, other, count) => {
  expect(await joined([way(1, one, 8, 46, 8, 46.1), way(2, other, 8, 46.1, 8, 46.2)])).toHaveLength(
    count,
  );
});

test('steps belong to a trail only where they link two of its parts', async () => {
  const named = [way(5, 'A', 8, 46, 8, 46.1), way(6, 'A', 8, 46.101, 8, 46.2)];
  const steps = [
    way(1, null, 8, 46.101, 8, 46.1),
    way(2, null, 8, 46.2, 8, 46.201),
    way(3, null, 8, 46, 8, 46.1),
  ];
  expect(await joined(named, steps)).toEqual([[5, 6, 1]]);
});

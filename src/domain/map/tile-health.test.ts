import { nextTileHealth, TILES_FINE } from './tile-health';

const afterFailuresAt = (moments) =>
  moments.reduce((health, now) => nextTileHealth(health, 'failed', now), TILES_FINE);

test('a screenful of failed tiles is no signal; one tile that is retried is not', () => {
  expect(afterFailuresAt([0, 10, 20, 30]).failing).toBe(true);
  expect(afterFailuresAt([0, 1000, 3000, 7000, 15_000]).failing).toBe(false);
});

test('a stall is no signal, until a tile loads', () => {
  const stalled = nextTileHealth(TILES_FINE, 'stalled', 0);
  expect([stalled.failing, nextTileHealth(stalled, 'loaded', 1).failing]).toEqual([true, false]);
});

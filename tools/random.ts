/** Numbers from 0 up to 1; one seed always gives the same run (Park and Miller's generator). */
export function seededRandom(seed: number): () => number {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

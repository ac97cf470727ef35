/** A store can refuse one part of a workout, declined or damaged, while all else is fine. */
export const ifReadable = <T>(part: Promise<T>): Promise<T | undefined> =>
  part.catch(() => undefined);

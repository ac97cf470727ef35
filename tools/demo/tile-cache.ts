export type Tiles<T = Buffer> = (z: number, x: number, y: number) => T;

/** Makes each tile once. */
export function cached<T>(make: Tiles<T>): Tiles<T> {
  const made = new Map<string, T>();
  return (z, x, y) => {
    const key = `${z}/${x}/${y}`;
    if (!made.has(key)) made.set(key, make(z, x, y));
    return made.get(key)!;
  };
}

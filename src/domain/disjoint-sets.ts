export interface DisjointSets {
  rootOf: (index: number) => number;
  unite: (a: number, b: number) => void;
}

/** Union-find over the indexes below a count. */
export function createDisjointSets(count: number): DisjointSets {
  const parents = Array.from({ length: count }, (_, index) => index);
  const rootOf = (index: number): number => {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  };
  return { rootOf, unite: (a, b) => void (parents[rootOf(a)] = rootOf(b)) };
}

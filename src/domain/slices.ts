const SLICE_MS = 16;
const ITEMS_PER_CLOCK_READ = 16;

let busySince = 0;
let itemsDone = 0;

const isTimeUp = (): boolean => performance.now() - busySince >= SLICE_MS;

/** Lets the screen draw, if long work has kept the thread for a slice of time. */
export async function yieldToScreen(): Promise<void> {
  if (!isTimeUp()) return;
  await new Promise((resume) => setTimeout(resume, 0));
  busySince = performance.now();
}

/** `map` for long work, which lets the screen draw on the way. */
export async function mapInSlices<T, Result>(
  items: T[],
  each: (item: T, index: number) => Result,
): Promise<Result[]> {
  const results = new Array<Result>(items.length);
  for (let i = 0; i < items.length; i++) {
    results[i] = each(items[i]!, i);
    if (++itemsDone % ITEMS_PER_CLOCK_READ === 0 && isTimeUp()) await yieldToScreen();
  }
  return results;
}

/** Round, whole ticks that span min to max in at most five steps. */
export function axisTicks(min: number, max: number): number[] {
  const rough = Math.max(1, (max - min) / 4);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((multiple) => multiple * power >= rough) ?? 10);
  const first = Math.floor(min / step);
  const steps = Math.max(1, Math.ceil(max / step) - first);
  return Array.from({ length: steps + 1 }, (_, i) => (first + i) * step);
}

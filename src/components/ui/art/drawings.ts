// Imagined mountains, as SVG paths in whole numbers. One seed always gives the same mountain.

type Point = [x: number, y: number];
type Dice = (low: number, high: number) => number;

/** Seeds that differ in one digit, as neighbouring peaks' ids do, give unrelated throws. */
function diceFor(seed: string): Dice {
  let state = 0;
  const stir = (value: number): number => {
    state = Math.imul(state ^ (state >>> 15) ^ value, 0x2c1b3c6d) + 0x297a2d39;
    return state >>> 0;
  };
  for (let at = 0; at < seed.length; at++) stir(seed.charCodeAt(at));
  stir(0);
  return (low, high) => low + (stir(0) / 2 ** 32) * (high - low);
}

const pair = ([x, y]: Point): string => `${Math.round(x)} ${Math.round(y)}`;
const line = (points: Point[]): string => points.map(pair).join('L');

// Heights of a flank at even steps from foot to summit.
const FLANKS = [
  [0.1, 0.16, 0.34, 0.6], // horn
  [0.2, 0.36, 0.62, 0.78], // pyramid
  [0.3, 0.62, 0.84, 0.95], // dome
  [0.18, 0.42, 0.82, 0.88], // table
  [0.24, 0.56, 0.54, 0.66], // shoulder
  [0.34, 0.78, 0.48, 0.7], // second top
  [0.42, 0.28, 0.76, 0.6], // saw
];

/** Points from 0 to 1 across and up, with both ends on the ground and the summit in the middle. */
function profile(dice: Dice): Point[] {
  const top = dice(0.36, 0.64);
  const flank = (foot: number): Point[] => {
    const heights = FLANKS[Math.floor(dice(0, FLANKS.length))]!;
    const steps = heights.map((height, step): Point => {
      const share = (step + 1 + dice(-0.25, 0.25)) / (heights.length + 1);
      return [foot + (top - foot) * share, height + dice(-0.05, 0.04)];
    });
    return [[foot, 0], ...steps];
  };
  return [...flank(0), [top, 1], ...flank(1).reverse()];
}

export const PORTRAIT_SIZE = 400;

/** The mountain as it fills the lower part of a disc, and its shaded face. */
export function drawPortrait(seed: string): { body: string; shade: string } {
  const dice = diceFor(seed);
  const [own, tall] = [profile(dice), dice(150, 215)];
  const outline = own.map(([x, y]): Point => [16 + 368 * x, 278 - tall * y]);
  const [x, y] = outline[(outline.length - 1) / 2]!;
  const spur: Point[] = [
    [200, 400],
    [x + dice(0, 50), 290],
    [x - dice(10, 40), y + tall * dice(0.4, 0.6)],
  ];
  const rim = 'A200 200 0 0 1';
  return {
    body: `M${line(outline)}${rim} 16 278Z`,
    shade: `M${line([...spur, ...outline.filter((point) => point[0] >= x)])}${rim} 200 400Z`,
  };
}

export const SKYLINE = { width: 1600, height: 200 };

/** Three ranges from far to near. The middle one bears the portrait's mountain. */
export function drawSkyline(seed: string): string[] {
  const { width, height } = SKYLINE;
  const dice = diceFor(seed);
  const own = profile(dice);
  const range = (mountains: [outline: Point[], tall: number][], foot: number): string => {
    const widths = mountains.map(([, tall]) => tall + dice(0.1, 0.5));
    const scale = (1.2 * width) / widths.reduce((sum, each) => sum + each);
    let left = -0.1 * width;
    const points = mountains.flatMap(([outline, tall], index) => {
      const [from, span] = [left, widths[index]! * scale];
      left += span;
      return outline.map(([x, y]): Point => [from + x * span, height * (1 - foot - tall * y)]);
    });
    return `M${line([[-width, height], ...points, [2 * width, height]])}Z`;
  };
  const others = (count: number, tall: number): [Point[], number][] =>
    Array.from({ length: count }, () => [profile(dice), tall * dice(0.4, 1)]);
  const before = Math.floor(dice(1, 4));
  return [
    range(others(5, 0.45), 0.42),
    range([...others(before, 0.3), [own, 0.76], ...others(4 - before, 0.3)], 0.22),
    range(others(3, 0.26), 0.06),
  ];
}

const CORNERS = 16;

/** Rings with spurs and a steep side, and how far they reach left of and below the corner at 0, 0. */
export function drawContours(
  seed: string,
  rings: number,
): { path: string; width: number; height: number } {
  const dice = diceFor(seed);
  const [x, y] = [-dice(40, 240), dice(10, 130)];
  const [step, stretch] = [dice(32, 44), dice(1.05, 1.6)];
  const waves = [1, 2, 3, 5].map((count) => ({
    count,
    size: dice(0.08, 0.4) / (0.6 + count * 0.6),
    phase: dice(0, 2 * Math.PI),
  }));
  // How far each spoke reaches; the rings share it, so they never cross.
  const spokes = Array.from({ length: CORNERS }, (_, corner): Point => {
    const turn = (2 * Math.PI * corner) / CORNERS;
    const reach = waves.reduce(
      (sum, { count, size, phase }) => sum + size * Math.sin(count * turn + phase),
      1,
    );
    return [stretch * reach * Math.cos(turn), reach * Math.sin(turn)];
  });
  let radius = 0;
  const path = Array.from({ length: rings }, () => {
    radius += step * dice(0.7, 1.3);
    const ring = spokes.map(([across, down]): Point => [x + radius * across, y + radius * down]);
    const halfway = ring.map(([fromX, fromY], corner) => {
      const [toX, toY] = ring[(corner + 1) % CORNERS]!;
      return pair([(fromX + toX) / 2, (fromY + toY) / 2]);
    });
    const curves = ring.map((point, corner) => `Q${pair(point)} ${halfway[corner]}`);
    return `M${halfway[CORNERS - 1]}${curves.join('')}`;
  }).join('');
  return {
    path,
    width: Math.ceil(-x - radius * Math.min(...spokes.map(([across]) => across))),
    height: Math.ceil(y + radius * Math.max(...spokes.map(([, down]) => down))),
  };
}

import { difficultyColours } from './difficulty';
import { groundColours } from './ground';
import { palettes } from './tokens';
import { trailLines } from './trail-lines';

const partsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function hue(hex) {
  const [red, green, blue] = partsOf(hex);
  return Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
}

function luminance(hex) {
  const [red, green, blue] = partsOf(hex).map((part) =>
    part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

describe.each(Object.entries(palettes))('%s', (scheme, palette) => {
  const { heights, ...ground } = groundColours[scheme];
  const tints = heights.map(([, tint]) => tint);
  const colours = { ...ground, ...palette };
  /** Takes roles or colours. */
  const tooFaint = (fronts, backs, least) =>
    fronts.flatMap((front) =>
      backs.flatMap((back) => {
        const ratio = luminance(colours[front] ?? front) / luminance(colours[back] ?? back);
        return Math.max(ratio, 1 / ratio) >= least ? [] : `${front} on ${back}`;
      }),
    );

  test('text reaches 4.5:1', () => {
    expect(
      tooFaint(['ink', 'muted', 'action', 'accent', 'danger'], ['ground', 'card', 'quiet'], 4.5),
    ).toEqual([]);
    expect(tooFaint(['onAction'], ['action', 'danger'], 4.5)).toEqual([]);
    expect(tooFaint(['ink', 'muted', 'contourName', 'waterName'], ['halo'], 4.5)).toEqual([]);
  });

  test('a difficulty’s colour serves as text and as a badge’s fill, and is far from water’s in hue', () => {
    const { unknown, ...known } = difficultyColours[scheme];
    const backs = ['ground', 'card', 'quiet', 'onAction'];
    expect(tooFaint([unknown, ...Object.values(known)], backs, 4.5)).toEqual([]);
    expect(new Set(partsOf(unknown)).size).toBe(1);
    const isLikeWater = (colour) => Math.cos(hue(colour) - hue(ground.shore)) > 0.5;
    expect(Object.values(known).filter(isLikeWater)).toEqual([]);
  });

  test('no two lines differ by colour alone', () => {
    const shapes = Object.values(trailLines[scheme]).map(({ dashes, gap }) => `${dashes} ${gap}`);
    expect(new Set(shapes).size).toBe(shapes.length);
  });

  test('marks reach 3:1', () => {
    const marks = ['star', 'peak', 'position', 'edge'];
    expect(tooFaint(marks, ['ground', 'card'], 3)).toEqual([]);
  });

  test('paths, and the veil’s edge, reach 3:1 on their casing and at every height', () => {
    const lines = Object.values(trailLines[scheme]).map(({ colour }) => colour);
    expect(tooFaint([...lines, 'muted'], ['halo', ...tints], 3)).toEqual([]);
  });
});

// Draws the icon, the splash emblem and the map's markers into assets/.
import { chromium } from '@playwright/test';
import { markerShapes, PLACE_BADGE, placeShapes } from '@/theme/marker-shapes';
import { palettes, type Palette } from '@/theme/tokens';
import { launchOptions } from '../browser';

const svg = (viewBox: string, body: string): string =>
  `<svg viewBox="${viewBox}" style="position:fixed;inset:0" stroke-linejoin="round" stroke-linecap="round">${body}</svg>`;

function emblem({ action, ink, star, ground }: Palette): string {
  const contours = [43.5, 50.5].map(
    (y) => `<path d="M10 ${y + 14}Q34 ${y + 2} 52 ${y + 9}T92 ${y + 4}"/>`,
  );
  const ridge = 'M25 66L37 46L42 52L52 34L75 66Z';
  return `<clipPath id="ridge"><path d="${ridge}"/></clipPath>
    <path d="${ridge}" fill="${action}" stroke="${action}" stroke-width="2"/>
    <g clip-path="url(#ridge)" fill="none" stroke="${ground}" stroke-width="1.1">${contours.join('')}</g>
    <path d="M52 33V22" stroke="${ink}" stroke-width="1.5"/>
    <path d="M52.7 21.5L62 25L52.7 28.5Z" fill="${star}"/>`;
}

/** Points up from the middle, and fades with distance, since a phone's compass is never exact. */
const headingCone = ({ position }: Palette): string =>
  `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="48">
    <stop offset="0.2" stop-color="${position}" stop-opacity="0.85"/><stop offset="1" stop-color="${position}" stop-opacity="0"/>
  </radialGradient><path d="M0 0L-24 -41.6A48 48 0 0 1 24 -41.6Z" fill="url(#fade)"/>`;

function pictures(): [path: string, size: number, html: string][] {
  const { light } = palettes;
  const paper = `<rect width="100" height="100" fill="${light.ground}"/>`;
  const all: [string, number, string][] = [
    ['icon', 1024, svg('15 11 70 70', paper + emblem(light))],
  ];
  for (const [scheme, colours] of Object.entries(palettes)) {
    // Android masks all but the middle two thirds.
    all.push([`emblem-${scheme}`, 1024, svg('-5 -7 110 110', emblem(colours))]);
    for (const [state, { outline, fill, tick = '' }] of Object.entries(markerShapes)) {
      const body = `<path d="${outline}" fill="${colours[fill]}" stroke="${colours.card}" stroke-width="3" paint-order="stroke"/>
        <path d="${tick}" fill="none" stroke="${colours.onAction}" stroke-width="2"/>`;
      all.push([`markers/${scheme}-${state}@3x`, 72, svg('0 0 24 24', body)]);
    }
    for (const [kind, sign] of Object.entries(placeShapes)) {
      const body = `<path d="${PLACE_BADGE}" fill="${colours.card}" stroke="${colours.edge}"/>
        <path d="${sign}" fill="none" stroke="${colours.muted}" stroke-width="2"/>`;
      all.push([`markers/${scheme}-${kind}@3x`, 54, svg('0 0 24 24', body)]);
    }
    all.push([`markers/${scheme}-heading@3x`, 288, svg('-48 -48 96 96', headingCone(colours))]);
  }
  return all;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const [path, size, html] of pictures()) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(html);
    await page.screenshot({ path: `assets/${path}.png`, omitBackground: path !== 'icon' });
  }
  await browser.close();
}

void main();

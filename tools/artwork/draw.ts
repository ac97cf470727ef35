// Draws the icon, the splash emblem and the map's markers into assets/.
import { chromium } from '@playwright/test';
import { signsFor } from '@/theme/signs';
import { palettes, type Palette, type Scheme } from '@/theme/tokens';
import { launchOptions } from '../browser';

const svg = (viewBox: string, body: string): string =>
  `<svg viewBox="${viewBox}" stroke-linejoin="round" stroke-linecap="round">${body}</svg>`;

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

function pictures(): [path: string, size: number, html: string][] {
  const { light } = palettes;
  const paper = `<rect width="100" height="100" fill="${light.ground}"/>`;
  const all: [string, number, string][] = [
    ['icon', 1024, svg('15 11 70 70', paper + emblem(light))],
  ];
  for (const [scheme, colours] of Object.entries(palettes)) {
    // Android masks all but the middle two thirds.
    all.push([`emblem-${scheme}`, 1024, svg('-5 -7 110 110', emblem(colours))]);
    for (const [name, sign] of Object.entries(signsFor(scheme as Scheme))) {
      all.push([`markers/${scheme}-${name}@3x`, 3 * sign.size, sign.svg]);
    }
  }
  return all;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const [path, size, html] of pictures()) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>svg { position: fixed; inset: 0 }</style>${html}`);
    await page.screenshot({ path: `assets/${path}.png`, omitBackground: path !== 'icon' });
  }
  await browser.close();
}

void main();

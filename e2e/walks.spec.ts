import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { BANNER, expect, test } from './app';

test.use({ region: 'andorra-full' });

async function openCard(app, typed, row) {
  await app.fill('Search peaks and trails', typed);
  await app.press(row);
}
async function closeCard(app) {
  await app.press('Close');
  await app.fill('Search peaks and trails', '');
}
async function loseSignal(context) {
  await context.route(/\/(api|terrain)\//, (request) => request.abort());
}
async function expectAccessible(page, testId) {
  const { violations } = await new AxeBuilder({ page })
    .include(`[data-testid="${testId}"]`)
    .analyze();
  expect(violations).toEqual([]);
}

test('from a fresh start to two peaks’ ways up, and a trail that is reversed and followed offline', async ({
  page,
  context,
  app,
}) => {
  const bar = page.getByTestId('walk-bar');
  await app.search('/?lat=42.56&lon=1.53&zoom=10');
  await openCard(app, 'comapedrosa', /^Pic de Comapedrosa/);
  await app.press('Find ways up');
  await app.press(
    /^From Arinsal, 6\.9 km, 1,[34]\d0 m up, about 5:[2-4]0 h, 9:\d0 h there and back, T3 or harder/,
  );
  await expect(
    app.named('img', /^Elevation profile \(m\): from 1,5\d\d m .* to 2,943 m/),
  ).toBeVisible();
  await expect(app.reading(/^Follows: .*GR 11 for /)).toBeVisible();
  await expect(app.reading(/^Along the way: .*Refugi de Comapedrosa \(hut\) after/)).toBeVisible();
  await expectAccessible(page, 'ways-up');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share GPX')]);
  expect(download.suggestedFilename()).toBe('Pic-de-Comapedrosa.gpx');
  expect(readFileSync(await download.path(), 'utf8')).toContain('<ele>2943.0</ele>');

  await closeCard(app);
  await expect(app.rows.filter({ hasText: 'there and back' }).first()).toBeAttached();
  await openCard(app, 'medecourbe', /^Pic de Médécourbe/);
  await app.press(/^From Arinsal/);
  await closeCard(app);
  await expect(bar.getByText('T5', { exact: true })).toBeVisible();

  await app.search('/?lat=42.56&lon=1.55&zoom=12');
  await openCard(app, 'senda pirenaica e14', /^GR 11 Senda Pirenaica - E14/);
  await expect(
    app.button(/^From Arans to Encamp, 14\.9 km, 1,[01]\d0 m up, 1,[12]\d0 m down/),
  ).toBeVisible();
  await loseSignal(context);
  await app.press('Reverse');
  await expect(
    app.button(/^From Encamp to Arans, 14\.9 km, 1,[12]\d0 m up, 1,[01]\d0 m down/),
  ).toBeVisible();
  await app.press('Follow');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 42.5561, longitude: 1.5716, accuracy: 10 });
  await page.reload();
  await expect(app.text(BANNER)).toBeVisible();
  await expect(bar).toContainText(/1[01](\.\d)?\skm to the end · .* down/);
});

test.describe('on a small phone in the dark', () => {
  test.use({
    viewport: { width: 360, height: 640 },
    colorScheme: 'dark',
    permissions: ['geolocation'],
  });

  test('a day over two summits and back to the car, in miles and with no signal', async ({
    page,
    context,
    app,
  }) => {
    const bar = page.getByTestId('walk-bar');
    async function standAt(latitude, longitude, words) {
      await context.setGeolocation({ latitude, longitude, accuracy: 10 });
      if (words) await expect(bar).toContainText(words);
    }
    const CAR = [42.5561, 1.5716];
    await standAt(...CAR);
    await app.search('/?lat=42.57&lon=1.57&zoom=12');
    await app.tab('Settings');
    await app.choose(/^Imperial/);
    await app.tab('Map');
    await openCard(app, 'oest de casamanya', /^Pic Oest de Casamanya/);
    const wayUp =
      /^From Coll d'Ordino, 2\.2 mi, 2,[45]\d0 ft up.* there and back, Difficulty unknown/;
    await expect(app.button(wayUp)).toBeVisible();
    await loseSignal(context);
    await app.press(wayUp);
    await closeCard(app);
    await expect(bar).toContainText(/2\.2\smi to the top.*Back \d\d:\d\d.* · sunset \d\d:\d\d/);

    await standAt(42.562, 1.565, /off your way · it lies to the [NS]?E/);
    await expectAccessible(page, 'walk-bar');
    await standAt(...CAR, /to the top/);
    await standAt(42.58459, 1.56548, 'You are at the top');

    await openCard(app, 'casamanya nord', /^Casamanya Nord/);
    await expect(page.getByTestId('ways-up').getByRole('button').first()).toHaveText(/^From here/);
    await app.press(/^From here/);
    await closeCard(app);
    await standAt(42.58737, 1.5703, 'You are at the top');

    await page.reload();
    await app.press('Back to the car');
    await expect(bar).toContainText(/The car.*2\.6\smi to the end/);
    await standAt(...CAR, 'You have arrived');
  });
});

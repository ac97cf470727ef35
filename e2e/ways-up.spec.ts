import { AxeBuilder } from '@axe-core/playwright';
import { BANNER, expect, test } from './app';

test.use({ region: 'andorra-2025' });

const ARINSAL = /^From Arinsal, 6\.9 km, 1,[34]\d0 m up, about 5:[2-4]0 h, T3, \d+% ungraded/;

test('from a fresh start to the profile of Comapedrosa, and again offline', async ({
  page,
  context,
  app,
}) => {
  const ways = page.getByTestId('ways-up').getByRole('button', { name: /^From / });
  const profile = app.named('img', /^Elevation profile \(m\): from 1,5\d\d m .* to 2,943 m/);
  const chosenGrades = async () =>
    new Set(
      (await app.held('way-up')).flatMap(({ chosen, difficulty }) =>
        chosen ? (difficulty ?? []) : [],
      ),
    );

  await app.search('/?lat=42.585&lon=1.46&zoom=10');
  await app.fill('Search peaks and trails', 'comapedrosa');
  await app.press(/^Pic de Comapedrosa/);
  await app.press('Find ways up');
  await expect(app.button(ARINSAL)).toBeVisible();
  await expect(ways).toHaveText([/^From Arinsal.* m up/, /Botella.* m up/, /Cabús.* m up/]);
  await app.press(ARINSAL);
  await expect(profile).toBeVisible();
  await expect(app.reading(/^Follows: .*GR 11 for /)).toBeVisible();
  await expect(app.reading(/^Huts: Refugi de Comapedrosa after/)).toBeVisible();
  await expect.poll(chosenGrades).toEqual(new Set(['unknown', 'T1', 'T2', 'T3']));
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid="ways-up"]')
    .analyze();
  expect(violations).toEqual([]);

  const sheet = await app.card.evaluate(
    (card) => card.parentElement.parentElement.getBoundingClientRect().top,
  );
  for (const [lat, lon] of [
    [42.57947, 1.47845],
    [42.59173, 1.44365],
  ]) {
    const { x, y } = await app.onScreen(lat, lon);
    expect([x > 0, x < page.viewportSize().width, y > 0, y < sheet]).toEqual(Array(4).fill(true));
  }
  const before = await ways.allTextContents();

  await context.route(/\/(api|terrain)\//, (request) => request.abort());
  await page.reload();
  await expect(app.text(BANNER)).toBeVisible();
  await expect.poll(chosenGrades).toEqual(new Set([-1, 1, 2, 3]));
  await app.press(/^Way up Pic de Comapedrosa, From Arinsal/);
  await expect(profile).toBeVisible();
  await expect(ways).toHaveText(before);
});

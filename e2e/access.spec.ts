import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './app';
import { tour } from './tour';

for (const colorScheme of ['light', 'dark']) {
  test(`every control has a role and a name, and text has contrast, in ${colorScheme}`, async ({
    page,
    app,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, app, 'Edelweiss', async (screen) => {
      await page.mouse.move(0, 0);
      const { violations } = await new AxeBuilder({ page })
        .withRules([
          'button-name',
          'link-name',
          'label',
          'aria-roles',
          'aria-toggle-field-name',
          'aria-command-name',
          'aria-required-attr',
          'role-img-alt',
          'image-alt',
          'nested-interactive',
          'color-contrast',
        ])
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${screen}: ${id}: ${html}`)),
      ).toEqual([]);
    });
  });
}

test('nothing runs off a 320 pt screen at twice the font size', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
  await tour(page, app, 'Donaudampfschiffspitze', async (screen) => {
    const runningOff = () =>
      page.evaluate(() =>
        [...document.querySelectorAll('[dir=auto], button, input')]
          .filter(
            (element) =>
              element.checkVisibility({ visibilityProperty: true }) &&
              element.getBoundingClientRect().right > 321,
          )
          .map((element) => element.textContent),
      );
    await expect.poll(runningOff, { message: screen }).toEqual([]);
  });
});

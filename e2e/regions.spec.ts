import { decodeReply } from '../src/lib/overpass/decode';
import { REGIONS, sharedJson } from '../test/shared-data';
import { expect, PAINTED, test } from './app';

const PILL = 'Search peaks and trails';

async function searchAround(app, { lat, lon }, zoom = 10.2) {
  await app.search(`/?lat=${lat}&lon=${lon}&zoom=${zoom}`);
}

for (const region of REGIONS) {
  test.describe(region, () => {
    test.use({ region });

    test('every peak has a marker and a row, and the highest has its label', async ({
      page,
      app,
      demo,
    }) => {
      const [highest] = sharedJson(`${region}/expected.json`).highestFive;
      const asked = page.waitForRequest('**/api/interpreter');
      await searchAround(app, highest);
      const [south, west, north, east] = /bbox:([^\]]*)/
        .exec((await asked).postDataJSON().data)[1]
        .split(',')
        .map(Number);
      const inBox = demo.standIn.elements.filter(
        ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east,
      );
      const count = (await decodeReply(JSON.stringify({ elements: inBox }))).peaks.length;
      await expect.poll(async () => (await app.held('peaks')).length).toBe(count);
      await expect
        .poll(async () => (await app.shown('peak-labels')).map(({ name }) => name))
        .toContain(highest.name);
      const labelled = (await app.shown('peak-labels')).map(({ name }) => name);
      expect(labelled).not.toContain('Pic Verdaguer');
      expect(labelled.length).toBeLessThan(70);

      await app.tab(/^Peaks/);
      await app.press('Filter');
      await app.choose('Highest');
      await expect(app.named('tab', `Peaks (${count})`)).toBeVisible();
      await expect(app.rows.first()).toContainText(
        `${highest.name}${Math.round(highest.metres).toLocaleString('en')} m`,
      );
      expect(await app.rows.count()).toBeLessThan(60);
    });
  });
}

const findsByName = (region, place, searches) =>
  test.describe(region, () => {
    test.use({ region });
    test('names are found as a plain keyboard spells them', async ({ app }) => {
      await searchAround(app, place);
      for (const [typed, row] of searches) {
        await app.fill(PILL, typed);
        await expect(app.rows.first()).toHaveAccessibleName(row);
      }
    });
  });

findsByName('andorra', { lat: 42.58, lon: 1.48 }, [
  ['gabarro', /^Punta de Gabarró, 3,115 m/],
  ['d’estats', /^Pica d'Estats, 3,143 m/],
  ['кома', /^Alt de Comapedrosa.*Also called/],
  ['pic comapedrosa', /^Alt de Comapedrosa/],
  ['commencal inf', /^Commençal Inferior, 3.99 km known, Difficulty unknown, One-way bike run/],
]);
findsByName('adirondacks', { lat: 44.12, lon: -73.92 }, [
  ['tabletop', /^Table Top Mountain/],
  ['mt algonquin', /^Algonquin Peak/],
  ['mt marcy', /^Mount Marcy, 1,617 m/],
  ['calamity brook t', /^Calamity Brook Trail, 8.22 km/],
]);
findsByName('saxon-switzerland', { lat: 50.83, lon: 14.05 }, [
  ['grosse zinne', /^Große Zinne, Height unknown/],
]);
findsByName('basque', { lat: 43.07, lon: -1.78 }, [['gaztelu', /^Gaztelu, [\d,]+ m, [\d.]+ km/]]);

test.describe('adirondacks', () => {
  test.use({ region: 'adirondacks' });

  test('Mount Marcy and a whole trail up it lead to each other', async ({ app }) => {
    await searchAround(app, { lat: 44.12, lon: -73.92 }, 11);
    await app.fill(PILL, 'mount marcy');
    await app.press(/^Mount Marcy, 1,617 m/);
    await app.press(/^Van Hoevenberg Trail, .*within/);
    await expect(app.named('heading', 'Van Hoevenberg Trail')).toBeVisible();
    await expect.poll(() => app.shown('chosen-trail-glow')).not.toEqual([]);
    await expect(app.button(/^Mount Marcy, 1,617 m, within/)).toBeVisible();
  });
});

test.describe('andorra-full', () => {
  test.use({ region: 'andorra-full' });

  test('one press draws the path up Comapedrosa, which is there after a restart with no network', async ({
    page,
    app,
  }) => {
    // Arinsal's car park and the top.
    const ALONG = [
      [1.4784521, 42.5794682],
      [1.4436614, 42.591799],
    ];
    const isDrawn = () =>
      app.onMap((map, places) => {
        const { features } = map.getSource('trails').serialize().data;
        const points = features.flatMap(({ geometry }) => geometry.coordinates.flat());
        return places.every(([lon, lat]) =>
          points.some(([x, y]) => Math.hypot(x - lon, y - lat) < 0.0006),
        );
      }, ALONG);
    await app.search('/?lat=42.585&lon=1.46&zoom=12');
    await expect.poll(isDrawn).toBe(true);
    await expect(app.named('tab', /^Trails \([1-9]\d+\+?\)$/)).toBeVisible();
    await page.route(/\/(terrain|api)\//, (route) => route.abort());
    await page.reload();
    await expect.poll(isDrawn).toBe(true);
    await expect.poll(() => app.shown('trail-casing')).not.toEqual([]);
    for (const [typed, row] of [
      ['gr11', /^GR ?11/],
      ['refugi', /^Refugi.*Hut/],
      ['Arinsal', /^Arinsal, Village/],
    ]) {
      await app.fill(PILL, typed);
      await expect(app.rows.first()).toHaveAccessibleName(row);
    }
  });
});

test.describe('andorra', () => {
  test.use({ region: 'andorra', ...PAINTED });

  for (const view of [{ zoom: 11 }, { zoom: 12.3, bearing: 120 }]) {
    test(`at zoom ${view.zoom} a tap on the middle of any label opens its peak`, async ({
      page,
      app,
    }) => {
      // Each tap redraws the map twice.
      test.slow();
      await searchAround(app, { lat: 42.59194, lon: 1.45569 }, 11);
      await app.onMap((map, to) => void map.jumpTo(to), view);
      await app.settle();
      // The middle of the words: all that the label covers above its marker, or else below.
      const labels = await app.onMap((map) => {
        const isOn = (key, x, y) =>
          map
            .queryRenderedFeatures([x, y], { layers: ['peak-labels'] })
            .some(({ properties }) => properties.key === key);
        return map.queryRenderedFeatures({ layers: ['peak-labels'] }).map((label) => {
          const { x, y } = map.project(label.geometry.coordinates);
          const reach = (side) => {
            let far = 12;
            while (isOn(label.properties.key, x, y + side * (far + 2))) far += 2;
            return far;
          };
          const side = reach(-1) >= reach(1) ? -1 : 1;
          return {
            name: label.properties.name || 'Unnamed peak',
            x,
            y: y + (side * (reach(side) + 4)) / 2,
          };
        });
      });
      // Lower down a tap moves the map, and at the edges there are controls.
      const inReach = labels.filter(({ x, y }) => y > 90 && y < 340 && x > 5 && x < 385);
      expect(inReach.length).toBeGreaterThan(2);
      for (const { name, x, y } of inReach) {
        await page.mouse.click(x, y);
        await expect(app.card.getByRole('heading').first()).toHaveText(name);
        await app.press('Close');
        await app.settle();
      }
    });
  }

  test('Alt de Comapedrosa stands on real terrain, shows 2,945 m, and stays a star after a reload', async ({
    page,
    app,
  }) => {
    await searchAround(app, { lat: 42.59, lon: 1.44 }, 12);
    await expect
      .poll(() => app.onMap((map) => map.queryTerrainElevation([1.4436614, 42.591799])))
      .toBeGreaterThan(2800);
    await expect.poll(() => app.shown('trail-casing')).not.toEqual([]);
    await app.tapMap(42.591799, 1.4436614);
    await expect(app.card).toContainText('Alt de Comapedrosa');
    await expect(app.card).toContainText('2,945 m');
    await expect(app.card).toContainText('No named trail or marked route nearby');
    await app.named('switch', 'Favourite').click();
    await expect(app.named('switch', 'Favourite')).toBeChecked();
    await page.reload();
    await expect
      .poll(() => app.shown('saved-markers'))
      .toMatchObject([{ name: 'Alt de Comapedrosa', state: 'favourite' }]);
  });
});

import { expect, test } from './app';

test.use({ region: 'made-up' });

test('the base map has water, contours, woods and a village, and no piste or tunnel', async ({
  page,
  app,
  demo,
}) => {
  const { lat, lon, tags } = demo.standIn.elements.find((element) => element.tags?.place);
  await page.goto(`/?lat=${lat}&lon=${lon}&zoom=12.6`);
  await expect
    .poll(() => app.shown('villages'))
    .toContainEqual(expect.objectContaining({ name: tags.name }));
  for (const layer of ['heights', 'contours', 'woods', 'lakes', 'streams', 'roads', 'base-paths']) {
    expect(await app.shown(layer), layer).not.toEqual([]);
  }

  const { inTiles, drawn } = await app.onMap((map) => {
    const unwanted = (features) =>
      features
        .flatMap(({ properties }) => [properties.type, properties.structure])
        .filter((word) => word === 'piste' || word === 'tunnel');
    return {
      inTiles: unwanted(map.querySourceFeatures('base', { sourceLayer: 'road' })),
      drawn: unwanted(map.queryRenderedFeatures()),
    };
  });
  expect(new Set(inTiles)).toEqual(new Set(['piste', 'tunnel']));
  expect(drawn).toEqual([]);

  const contourLabels = () =>
    app.onMap((map) =>
      map
        .queryRenderedFeatures({ layers: ['contour-labels'] })
        .map(({ properties, layer }) => [properties.ele, String(layer.layout['text-field'])]),
    );
  const labelled = (perMetre, unit) => async () => {
    const labels = await contourLabels();
    expect(labels).not.toEqual([]);
    for (const [metres, text] of labels) {
      expect(text).toBe(`${Math.round(metres * perMetre).toLocaleString('en-US')} ${unit}`);
    }
  };
  await expect(labelled(1, 'm')).toPass();
  await app.tab('Settings');
  await app.choose(/^Imperial/);
  await app.tab('Map');
  await expect(labelled(3.28084, 'ft')).toPass();
});

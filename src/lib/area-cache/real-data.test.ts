import { windowsForMap } from '@/domain/map/windows';
import { cachedIn, storeRegion } from '@test/cache';
import { eraseAreaCache } from './erase';
import { readPathLines, readTrailLines } from './read-lines';
import { readPathAt } from './read-path-at';
import { readTrail, readPeaksAlong, readTrailsPassing, measureTrails } from './read-trails';
test('smoke', async () => {
  const { cells } = await storeRegion('andorra-2025', 'close');
  await storeRegion('andorra-2025');
  const c = await cachedIn(cells);
  const out = [
    c.peaks.length,
    c.ways.length,
    c.trails.length,
    c.trails
      .filter((t) => /Gall|GRP|Ossa/.test(t.name))
      .map((t) => [t.key, t.name, t.lengthM, t.isPartial]),
  ];
  const at = { lat: 42.585, lon: 1.46 };
  for (const zoom of [11, 12, 14.5]) {
    const w = windowsForMap({ ...at, zoom, bearing: 0, pitch: 45, width: 390, height: 784 });
    out.push(
      JSON.stringify(await readPathLines(w.paths)).length,
      JSON.stringify(await readTrailLines('route-5511920', w.paths)).length,
    );
  }
  const p = await readPathAt(at, 800);
  out.push(
    p.stretch.lengthM,
    p.trails.map((t) => t.name),
  );
  out.push(
    (await readPeaksAlong(await readTrail('route-5511920'), [])).map((x) => x.item.name),
    await readTrailsPassing({ lat: 42.59194, lon: 1.4436 }),
    (await measureTrails(['route-5511920'], at))[0].metres,
  );
  await eraseAreaCache({ keep: [{ ...cells, top: cells.top - 10 }] });
  out.push((await cachedIn(cells)).ways.length);
  console.log(JSON.stringify(out));
});

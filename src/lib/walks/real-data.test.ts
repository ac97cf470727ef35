import { gpx } from '@tmcw/togeojson';
import { length } from '@turf/length';
import { DOMParser } from '@xmldom/xmldom';
import { degreeSize, distanceM } from '@/domain/geo/geo';
import { pointAt } from '@/domain/geo/line';
import { distanceToLineM } from '@/domain/geo/nearest';
import { gpxOf } from '@/domain/walks/gpx';
import { figuresOf, heightAt } from '@/domain/walks/profile';
import { advance, progressFrom } from '@/domain/walks/progress';
import { reversed } from '@/domain/walks/trail-route';
import { passesLimit, verdictOf } from '@/domain/walks/verdict';
import { whatIsMissing } from '@/domain/walks/ways-up';
import { badgeOf, titleOfWalk, warningOf } from '@/domain/walks/words';
import { range, storeRegion } from '@test/cache';
import { describeWithShared, sharedJson, sharedText } from '@test/shared-data';
import { andorranHeights } from '@test/terrain';
import { seededRandom } from '@tools/random';
import { fetchArea } from '../area-cache/fetch-area';
import { gatherHeights, readWithHeights } from './heights';
import { readBestWalks } from './read-best-walks';
import { readTrailWalk } from './read-trail-walk';
import { readWaysUp } from './read-ways-up';

async function measured(walk, heightsAt = andorranHeights) {
  await gatherHeights([walk], heightsAt, true);
  return (await readWithHeights([walk]))[0];
}

describeWithShared('the small maps on which a way up goes wrong', () => {
  const TESTHORN = {
    kind: 'peak',
    key: 'peak-1',
    name: 'Testhorn',
    lat: 46.5,
    lon: 8,
    elevationM: null,
  };
  async function walksOn(name) {
    const reply = async () => sharedText(`route-cases/${name}.json`);
    await fetchArea(reply, range(46.4, 7.85, 46.6, 8.15), 'close', new AbortController().signal);
    return (await readWaysUp(TESTHORN)).walks;
  }
  function tell(walk) {
    const verdict = verdictOf(walk);
    const km = `${Math.round(walk.lengthM / 100) / 10} km`;
    const names = walk.follows.map(({ name }) => name);
    const limit = passesLimit(verdict, 4) ? [] : 'no limit';
    return [
      warningOf(walk, verdict) ?? [],
      titleOfWalk(walk, 'metric'),
      km,
      badgeOf(verdict),
      verdict.cautions,
      names,
      limit,
    ]
      .flat()
      .join(', ');
  }
  const NORTH = 'From Northby, 3 km, T2';
  const UNKNOWN = 'From Southby, 2 km, Difficulty unknown, no limit';

  test.each([
    ['ungraded-top', [UNKNOWN]],
    ['hard-last-step', ['T6: no easier way found, From Southby, 2 km, T6, no limit']],
    [
      'closed-last-step',
      ['From Southby, 1.9 km, Difficulty unknown · The top is closed, no limit'],
    ],
    ['glacier', ['Glacier: no easier way found, From Southby, 2 km, Glacier, no limit']],
    [
      'scramble',
      ['Climbing: no easier way found, From Southby, 2 km, Climbing, Climbing: scramble, no limit'],
    ],
    ['route-graded-ferrata', [NORTH]],
    ['locked-gate', [NORTH]],
    ['ford-node', ['From Southby, 2 km, T1, Stream crossing']],
    ['descent-only', [NORTH]],
    ['one-way-track', ['From Southby, 2 km, T1']],
    [
      'informal-shortcut',
      [NORTH, 'From Southby, 2 km, Difficulty unknown, Unofficial path, no limit'],
    ],
    ['proposed-route', [UNKNOWN]],
    ['cycleway-link', [UNKNOWN]],
    ['customers-road', [NORTH]],
    ['car-park-behind-closed-road', [UNKNOWN]],
    [
      'summit-car-park',
      [
        'From Southby, 4.7 km, T2, Summit Trail',
        'From a car park 2.4 km N of Southby, 0.1 km, Difficulty unknown, no limit',
      ],
    ],
  ])('%s', async (name, expected) => {
    const walks = await walksOn(name);
    expect(walks.map(tell)).toEqual(expected);
    expect(await readBestWalks([TESTHORN])).toMatchObject([{ line: walks[0].line }]);
  });

  test('tunnel', async () => {
    const [bare] = await walksOn('tunnel');
    const [south, north] = bare.legs.map(({ to }) => bare.line[to]);
    const terrain = ({ lat }) =>
      2000 + (lat - 46.48) * 10_000 + (lat > south.lat + 1e-6 && lat < north.lat - 1e-6 ? 300 : 0);
    const walk = await measured(bare, async (places) => places.map(terrain));
    expect(north.atM - south.atM).toBeCloseTo(800, -1);
    expect(heightAt(walk.profile, south.atM + 400)).toBeCloseTo(
      (terrain(south) + terrain(north)) / 2,
      0,
    );
    expect(figuresOf(walk).climb.downM).toBe(0);
  });
});

describeWithShared('walks in Andorra', () => {
  async function andorra() {
    const { expected } = await storeRegion('andorra-full', 'close');
    const peaks = sharedJson('andorra-full/paths.json')
      .elements.filter(({ tags }) => tags?.natural === 'peak' && tags.name)
      .map(({ id, lat, lon, tags }) => ({
        kind: 'peak',
        key: `peak-${id}`,
        name: tags.name,
        lat,
        lon,
        elevationM: Number(tags.ele) || null,
      }));
    const waysUp = (name) => readWaysUp(peaks.find((peak) => peak.name === name));
    return { expected, peaks, waysUp };
  }

  test('the normal starts come first, the figures are right, and each row is on its card', async () => {
    const { expected, peaks, waysUp } = await andorra();
    for (const { peak, ...start } of expected.normalStarts) {
      const [{ line }] = (await waysUp(peak)).walks;
      expect([peak, distanceM(line[0], start) < 1000]).toEqual([peak, true]);
    }
    for (const name of expected.noPathWithin100m) {
      expect(whatIsMissing(await waysUp(name), 'metric')).toMatch(/^No mapped path reaches/);
    }
    const titles = [];
    for (const { name, ways } of expected.waysUp.slice(0, 3)) {
      const walk = await measured((await waysUp(name)).walks[0]);
      expect(Math.abs(walk.lengthM / ways[0].metres - 1)).toBeLessThan(0.05);
      expect(Math.abs(figuresOf(walk).climb.upM / ways[0].gainM - 1)).toBeLessThan(0.08);
      titles.push(`${titleOfWalk(walk, 'metric')}: ${verdictOf(walk).label}`);
    }
    expect(titles).toEqual([
      'From Arinsal: T3 or harder',
      "From Coll d'Ordino: Difficulty unknown",
      'From Coma de Ransol: Difficulty unknown',
    ]);
    for (const limit of [null, 2]) {
      const rows = await readBestWalks(peaks, limit);
      const passes = (walk) => limit && passesLimit(verdictOf(walk), limit);
      expect(rows.length).toBeGreaterThanOrEqual(113);
      if (limit) expect(rows.filter(passes).length).toBeGreaterThanOrEqual(15);
      const sample = rows.filter((walk, i) => passes(walk) || i % (limit ? 12 : 3) === 0);
      for (const { subject, line } of sample) {
        expect((await readWaysUp(subject, limit)).walks[0].line).toEqual(line);
      }
    }
  });

  test('routes of each shape are walked whole', async () => {
    const { expected } = await andorra();
    for (const { id, name, metres, upM, ends } of expected.routeWalks) {
      const { walk } = await readTrailWalk({ key: `route-${id}`, name });
      expect(Math.abs(walk.lengthM / metres - 1)).toBeLessThan(0.02);
      if (!ends) continue;
      const oriented = walk.endLandmark.name === ends[1] ? walk : reversed(walk);
      expect(oriented.endLandmark.name).toBe(ends[1]);
      expect(Math.abs(figuresOf(await measured(oriented)).climb.upM / upM - 1)).toBeLessThan(0.08);
    }
  });

  test('with 30 m of noise a hiker is never off the way and never leaps, and at 200 m always off', async () => {
    const { peaks } = await andorra();
    const random = seededRandom(22);
    function fixNear({ lat, lon }, metres) {
      const [angle, { east, north }] = [2 * Math.PI * random(), degreeSize(lat)];
      return {
        lat: lat + (metres * Math.cos(angle)) / north,
        lon: lon + (metres * Math.sin(angle)) / east,
        accuracyM: 30,
      };
    }
    const seen = { offWhileOn: 0, onWhileOff: 0, strays: 0, worstErrorM: 0, turns: 0 };
    for (const walk of (await readBestWalks(peaks)).filter((_, i) => i % 6 === 0)) {
      const points = walk.line.flatMap(({ lon, lat }) => [lon, lat]);
      let progress = progressFrom(null);
      for (let atM = 0; atM < walk.lengthM; atM += 15) {
        const place = pointAt(walk.line, atM);
        progress = advance(progress, walk, fixNear(place, 30));
        if (progress.off || progress.isUncertain) seen.offWhileOn++;
        if (progress.isReturning && atM < walk.lengthM - 200) seen.turns++;
        seen.worstErrorM = Math.max(seen.worstErrorM, Math.abs(progress.atM - atM));
        const stray = fixNear(place, 230);
        if (atM % 150 > 0 || distanceToLineM(stray, points) < 200) continue;
        seen.strays++;
        if (!(advance(progress, walk, stray).off?.metres >= 199)) seen.onWhileOff++;
      }
    }
    expect(seen).toMatchObject({ offWhileOn: 0, onWhileOff: 0, turns: 0 });
    expect(seen.strays).toBeGreaterThan(50);
    expect(seen.worstErrorM).toBeLessThan(150);
  });

  test('a GPX file reads back through another parser with the same length, names and heights', async () => {
    const walk = await measured((await (await andorra()).waysUp('Pic de Comapedrosa')).walks[0]);
    const title = 'Pic <de> "l\'Estany" & Co ]]> 山';
    const text = gpxOf(walk, { title: `${title}\u0007`, start: 'Arinsal', end: title });
    const { features } = gpx(new DOMParser().parseFromString(text, 'text/xml'));
    expect(features.map(({ geometry, properties }) => [geometry.type, properties.name])).toEqual([
      ['LineString', title],
      ['Point', 'Arinsal'],
      ['Point', title],
    ]);
    expect(length(features[0], { units: 'meters' }) / walk.lengthM).toBeCloseTo(1, 2);
    expect(features[2].geometry.coordinates[2]).toBe(2943);
    expect(text).toContain('author="OpenStreetMap contributors"');
    expect(gpxOf({ ...walk, profile: null }, { title, start: '', end: '' })).not.toContain('<ele>');
  });
});

import { CAUTION, describeWays, lineOf } from '@/domain/trails/traits';
import { readWayTraits } from './tag-traits';

// Tags as `key=value`, with ` | ` between them. A way is a path unless they say otherwise.
const traitsOf = (tags) =>
  readWayTraits({
    highway: 'path',
    ...Object.fromEntries(tags.split(' | ').map((tag) => tag.split(/=(.*)/s))),
  });

test.each([
  ['sac_scale=strolling', 'walk', 'Easy stroll'],
  ['sac_scale=hiking', 'walk', 'Easy hike (T1)'],
  ['sac_scale=mountain_hiking', 'walk', 'Mountain hike (T2)'],
  ['sac_scale=Mountain Hiking', 'walk', 'Mountain hike (T2)'],
  ['sac_scale=demanding_mountain_hiking', 'demanding', 'Demanding mountain hike (T3)'],
  ['sac_scale=T2-T3', 'demanding', 'Demanding mountain hike (T3)'],
  ['sac_scale=alpine_hiking;hiking', 'alpine', 'Alpine route (T4)'],
  ['sac_scale=T5+', 'alpine', 'Demanding alpine route (T5)'],
  ['sac_scale=difficult_alpine_hiking', 'alpine', 'Difficult alpine route (T6)'],
  ['sac_scale=yes', 'ungraded', 'Difficulty not mapped'],
  ['sac_scale=constructor', 'ungraded', 'Difficulty not mapped'],
  ['surface=asphalt', 'ungraded', 'Difficulty not mapped'],
  ['highway=track', 'ungraded', 'Difficulty not mapped'],
])('%s is drawn as %s and reads %j', (tags, line, difficulty) => {
  expect(lineOf(traitsOf(tags))).toBe(line);
  expect(describeWays([traitsOf(tags)])).toEqual({ line, difficulty, cautions: [] });
});

test.each([
  ['foot=no', 'closed', 'Closed to walkers'],
  ['foot=Private', 'closed', 'Closed to walkers'],
  ['access=private', 'closed', 'Closed to walkers'],
  ['access=no | foot=unknown', 'closed', 'Closed to walkers'],
  ['access=yes | foot=no', 'closed', 'Closed to walkers'],
  ['highway=construction', 'closed', 'Closed to walkers: not built yet'],
  ['access=no | foot:conditional=yes @ (Jul-Sep)', 'closed', 'Closed to walkers: except Jul-Sep'],
  ['access:conditional=no @ (Dec 15-Apr 15)', 'caution', 'Closed at times: Dec 15-Apr 15'],
  ['foot:conditional=no@Feb 01-Jul 31', 'caution', 'Closed at times: Feb 01-Jul 31'],
  [
    'foot:conditional=no @ (Mo-Fr 08:00-17:00; PH off); no @ snow',
    'caution',
    'Closed at times: Mo-Fr 08:00-17:00; PH off; snow',
  ],
  [
    'foot:conditional=private @ ((sunset-01:00)-sunrise)',
    'caution',
    'Closed at times: (sunset-01:00)-sunrise',
  ],
  ['access:conditional=Wintersperre', 'caution', 'Closed at times: Wintersperre'],
  ['foot:conditional=yes @ (May-Oct)', 'caution', 'Closed at times: open May-Oct'],
  ['foot:conditional=discouraged @ (Dec-Mar)', 'caution', 'Closed at times: discouraged Dec-Mar'],
  ['seasonal=yes', 'caution', 'Closed at times: seasonal'],
  ['seasonal=spring;summer', 'caution', 'Closed at times: open spring, summer'],
  ['opening_hours=May-Oct 09:00-18:00', 'caution', 'Closed at times: open May-Oct 09:00-18:00'],
  ['opening_hours=Nov-Apr off', 'caution', 'Closed at times: Nov-Apr off'],
  ['access=permit', 'caution', 'Permit needed'],
  ['access=no | foot=permit', 'caution', 'Permit needed'],
  ['permit=required', 'caution', 'Permit needed'],
  ['foot:conditional=permit @ (May 1-Oct 31)', 'caution', 'Permit needed: May 1-Oct 31'],
  ['access=military', 'closed', 'Closed to walkers', 'Military ground'],
  ['access=military | foot=permissive', 'caution', 'Military ground'],
  ['military=danger_area', 'caution', 'Military ground: danger area'],
  ['hazard=shooting_range', 'caution', 'Military ground', 'Hazard: shooting range'],
  ['oneway=yes | bicycle=designated', 'bikeRun', 'One-way bike run'],
  ['oneway=Yes | mtb:scale=2', 'bikeRun', 'One-way bike run'],
  ['oneway=-1 | mtb:scale:imba=3', 'bikeRun', 'One-way bike run'],
  ['highway=via_ferrata', 'alpine', 'Via ferrata'],
  ['via_ferrata_scale=3+', 'alpine', 'Via ferrata: grade 3+'],
  ['via_ferrata_scale=0', 'alpine', 'Via ferrata: grade 0'],
  ['climbing:grade:uiaa=2+', 'alpine', 'Climbing: UIAA 2+'],
  ['climbing:grade:french=4a', 'alpine', 'Climbing: French 4a'],
  ['climbing:grade:yds_class=4', 'alpine', 'Climbing: YDS 4'],
  ['climbing:grade:norwegian=3', 'alpine', 'Climbing: Norwegian 3'],
  ['climbing=route', 'alpine', 'Climbing'],
  ['ladder=yes', 'demanding', 'Ladders or ropes'],
  ['rungs=12', 'demanding', 'Ladders or ropes'],
  ['safety_rope=yes | assisted_trail=yes', 'demanding', 'Ladders or ropes'],
  ['safety_rope:left=yes', 'demanding', 'Ladders or ropes'],
  ['hazard=falling_rocks', 'caution', 'Hazard: falling rocks'],
  ['hazard=curve;cattle', 'caution', 'Hazard: cattle'],
  ['hazard=yes', 'caution', 'Hazard'],
  ['obstacle=precipice', 'caution', 'Hazard: precipice'],
  ['foot=discouraged', 'caution', 'Hazard: walking is discouraged'],
  ['abandoned=yes', 'faint', 'Abandoned'],
  ['disused:highway=path', 'faint', 'Abandoned'],
  ['highway=abandoned', 'faint', 'Abandoned'],
  ['trail_visibility=horrible', 'faint', 'Hard to follow'],
  ['trail_visibility=no', 'faint', 'Hard to follow'],
  ['trail_visibility=intermediate;bad', 'faint', 'Hard to follow'],
  ['overgrown=yes', 'faint', 'Hard to follow'],
  ['ford=stepping_stones', 'walk', 'Ford'],
])('an easy path with %s is drawn as %s', (tags, line, ...cautions) => {
  const traits = traitsOf(`sac_scale=hiking | ${tags}`);
  expect(describeWays([traits])).toEqual({
    line: lineOf(traits),
    difficulty: 'Easy hike (T1)',
    cautions,
  });
  expect(lineOf(traits)).toBe(line);
});

test.each([
  'access=no | foot=yes',
  'access=private | foot=designated',
  'access=forestry',
  'access:conditional=no @ (weight>3.5)',
  'access:conditional=destination @ (22:00-06:00)',
  'motor_vehicle:conditional=no @ (Nov-May)',
  'opening_hours=24/7',
  'seasonal=no | ladder=no | safety_rope=no | ford=no | hazard=no | via_ferrata_scale=no',
  'trail_visibility=intermediate',
  'hazard=curve',
  'abandoned:highway=secondary',
  'mtb:scale=2',
  'oneway=yes | mtb:scale=2 | foot=designated',
  'highway=residential | oneway=yes | bicycle=designated',
  'highway=track | access=agricultural | hasOwnProperty=yes',
])('%s is no caution to a walker', (tags) => {
  expect(traitsOf(tags)).toMatchObject({ flags: 0, notes: null });
});

test.each([
  ['highway=steps', 'steps'],
  ['highway=via_ferrata', 'ferrata'],
  ['highway=pedestrian', 'footway'],
  ['highway=trunk_link', 'road'],
  ['highway=unclassified', 'road'],
  ['highway=unclassified | motor_vehicle=forestry', 'lane'],
  ['highway=residential | motor_vehicle=no', 'road'],
])('%s is of the kind %s', (tags, kind) => expect(traitsOf(tags).kind).toBe(kind));

test('stored flags keep their meaning', () => {
  const tags = ['foot=no', 'highway=via_ferrata', 'trail_visibility=bad', 'oneway=1 | mtb:scale=1'];
  expect(tags.map((tag) => traitsOf(tag).flags)).toEqual([1, 2, 4, 8]);
  expect(Object.values(CAUTION)).toEqual(Object.values(CAUTION).map((_, bit) => 2 ** bit));
});

describe('a trail', () => {
  const trail = (...ways) => describeWays(ways.map(traitsOf));

  test('is as hard as its hardest way, wherever that lies', () => {
    const [easy, hard] = ['sac_scale=hiking', 'sac_scale=alpine_hiking'];
    for (const ways of [
      [hard, easy],
      [easy, hard],
      [easy, hard, easy],
    ]) {
      expect(trail(...ways)).toMatchObject({ difficulty: 'Alpine route (T4)', line: 'alpine' });
    }
  });

  test('with an ungraded part is never passed off as easy', () => {
    expect(trail('sac_scale=hiking', 'surface=rock')).toMatchObject({
      difficulty: 'Easy hike (T1) where mapped',
      line: 'ungraded',
    });
  });

  test('tells its cautions most serious first, each wording once', () => {
    const winter = 'access:conditional=no @ (Dec-Apr)';
    expect(
      trail(`${winter} | ford=yes`, `${winter} | trail_visibility=bad`, `${winter} | foot=no`),
    ).toMatchObject({
      line: 'closed',
      cautions: [
        'Closed to walkers in part',
        'Closed at times: Dec-Apr',
        'Hard to follow in part',
        'Ford',
      ],
    });
  });

  test('keeps a long list of wordings short, and a wording cannot pose as another caution’s', () => {
    expect(trail('hazard=a;b', 'hazard=c;d').cautions).toEqual(['Hazard: a; b; c; and more']);
    expect(trail('foot=no | hazard=ice\nclosed=never').cautions).toEqual([
      'Closed to walkers',
      'Hazard: ice closed=never',
    ]);
  });
});

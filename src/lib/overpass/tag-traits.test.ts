import { ANY_CAUTION, CAUTION, USE } from '@/domain/trails/traits';
import { lineOfVerdict, verdictOfParts } from '@/domain/walks/verdict';
import { readNodeTraits, readWayTraits } from './tag-traits';

// Tags as `key=value`, with ` | ` between them. A way is a path unless they say otherwise.
const tagsOf = (tags) => Object.fromEntries(tags.split(' | ').map((tag) => tag.split(/=(.*)/s)));
const traitsOf = (tags) => readWayTraits({ highway: 'path', ...tagsOf(tags) });
function describeWays(ways) {
  const verdict = verdictOfParts(ways.map((traits) => ({ traits, lengthM: 500 })));
  return { ...verdict, line: lineOfVerdict(verdict) };
}

test.each([
  ['sac_scale=strolling', 'T1'],
  ['sac_scale=hiking', 'T1'],
  ['sac_scale=mountain_hiking', 'T2'],
  ['sac_scale=Mountain Hiking', 'T2'],
  ['sac_scale=demanding_mountain_hiking', 'T3'],
  ['sac_scale=T2-T3', 'T3'],
  ['sac_scale=alpine_hiking;hiking', 'T4'],
  ['sac_scale=T5+', 'T5'],
  ['sac_scale=difficult_alpine_hiking', 'T6'],
  ['sac_scale=yes', 'unknown'],
  ['sac_scale=constructor', 'unknown'],
  ['surface=asphalt', 'unknown'],
  ['highway=track', 'T1'],
])('%s reads %j', (tags, difficulty) => {
  expect(describeWays([traitsOf(tags)])).toMatchObject({ difficulty, cautions: [] });
});

test.each([
  ['foot=no', 'Closed to walkers'],
  ['foot=Private', 'Closed to walkers'],
  ['access=private', 'Closed to walkers'],
  ['access=no | foot=unknown', 'Closed to walkers'],
  ['access=yes | foot=no', 'Closed to walkers'],
  ['highway=construction', 'Closed to walkers: not built yet'],
  ['access=no | foot:conditional=yes @ (Jul-Sep)', 'Closed to walkers: except Jul-Sep'],
  ['access:conditional=no @ (Dec 15-Apr 15)', 'Closed at times: Dec 15-Apr 15'],
  ['foot:conditional=no@Feb 01-Jul 31', 'Closed at times: Feb 01-Jul 31'],
  [
    'foot:conditional=no @ (Mo-Fr 08:00-17:00; PH off); no @ snow',
    'Closed at times: Mo-Fr 08:00-17:00; PH off; snow',
  ],
  [
    'foot:conditional=private @ ((sunset-01:00)-sunrise)',
    'Closed at times: (sunset-01:00)-sunrise',
  ],
  ['access:conditional=Wintersperre', 'Closed at times: Wintersperre'],
  ['foot:conditional=yes @ (May-Oct)', 'Closed at times: open May-Oct'],
  ['foot:conditional=discouraged @ (Dec-Mar)', 'Closed at times: discouraged Dec-Mar'],
  ['seasonal=yes', 'Closed at times: seasonal'],
  ['seasonal=spring;summer', 'Closed at times: open spring, summer'],
  ['opening_hours=May-Oct 09:00-18:00', 'Closed at times: open May-Oct 09:00-18:00'],
  ['opening_hours=Nov-Apr off', 'Closed at times: Nov-Apr off'],
  ['access=permit', 'Permit needed'],
  ['access=no | foot=permit', 'Permit needed'],
  ['permit=required', 'Permit needed'],
  ['foot:conditional=permit @ (May 1-Oct 31)', 'Permit needed: May 1-Oct 31'],
  ['access=military', 'Closed to walkers', 'Military ground'],
  ['access=military | foot=permissive', 'Military ground'],
  ['military=danger_area', 'Military ground: danger area'],
  ['hazard=shooting_range', 'Military ground', 'Hazard: shooting range'],
  ['oneway=yes | bicycle=designated', 'One-way bike run'],
  ['oneway=Yes | mtb:scale=2', 'One-way bike run'],
  ['oneway=-1 | mtb:scale:imba=3', 'One-way bike run'],
  ['highway=via_ferrata', 'Via ferrata'],
  ['via_ferrata_scale=3+', 'Via ferrata: grade 3+'],
  ['via_ferrata_scale=0', 'Via ferrata: grade 0'],
  ['climbing:grade:uiaa=2+', 'Climbing: UIAA 2+'],
  ['climbing:grade:french=4a', 'Climbing: French 4a'],
  ['climbing:grade:yds_class=4', 'Climbing: YDS 4'],
  ['climbing:grade:norwegian=3', 'Climbing: Norwegian 3'],
  ['climbing=route', 'Climbing'],
  ['ladder=yes', 'Ladders or ropes'],
  ['rungs=12', 'Ladders or ropes'],
  ['safety_rope=yes | assisted_trail=yes', 'Ladders or ropes'],
  ['safety_rope:left=yes', 'Ladders or ropes'],
  ['hazard=falling_rocks', 'Hazard: falling rocks'],
  ['hazard=curve;cattle', 'Hazard: cattle'],
  ['hazard=yes', 'Hazard'],
  ['obstacle=precipice', 'Hazard: precipice'],
  ['foot=discouraged', 'Hazard: walking is discouraged'],
  ['abandoned=yes', 'Abandoned'],
  ['disused:highway=path', 'Abandoned'],
  ['highway=abandoned', 'Abandoned'],
  ['trail_visibility=horrible', 'Hard to follow'],
  ['trail_visibility=no', 'Hard to follow'],
  ['trail_visibility=intermediate;bad', 'Hard to follow'],
  ['overgrown=yes', 'Hard to follow'],
  ['ford=stepping_stones', 'Stream crossing'],
])('an easy path with %s warns %j', (tags, ...cautions) => {
  const traits = traitsOf(`sac_scale=hiking | ${tags}`);
  const told = describeWays([traits]);
  expect(told.cautions.length > 0 ? told.cautions : told.severe).toEqual(cautions);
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
  const { flags, notes } = traitsOf(tags);
  expect([flags & ANY_CAUTION, notes]).toEqual([0, null]);
});

test.each([
  ['highway=steps', 'steps'],
  ['highway=via_ferrata', 'ferrata'],
  ['highway=pedestrian', 'footway'],
  ['highway=trunk_link', 'road'],
  ['highway=unclassified', 'road'],
  ['highway=unclassified | motor_vehicle=forestry', 'lane'],
  ['highway=residential | motor_vehicle=no', 'lane'],
  ['highway=tertiary | access=no | motorcar=yes', 'road'],
])('%s is of the kind %s', (tags, kind) => expect(traitsOf(tags).kind).toBe(kind));

const namesOf = ({ flags }) =>
  Object.entries({ ...CAUTION, ...USE })
    .flatMap(([name, bit]) => (flags & bit ? name : []))
    .join(' ');

test.each([
  ['surface=ice', 'glacier'],
  ['surface=rock;snow', 'glacier'],
  ['glacier=yes', 'glacier'],
  ['hazard=crevasse', 'hazard glacier'],
  ['surface=snow | piste:type=hike', 'hazard'],
  ['informal=yes', 'informal'],
  ['path=desire', 'informal'],
  ['informal=no | tunnel=no | bridge=no', ''],
  ['highway=scramble', 'climbing'],
  ['sport=climbing', 'climbing'],
  ['highway=ladder', 'aided'],
  ['cai_scale=EEA:PD', 'ferrata'],
  ['tunnel=yes', 'offTerrain'],
  ['bridge=viaduct', 'offTerrain'],
  ['oneway:foot=yes', 'forwardOnly'],
  ['oneway:foot=-1', 'backwardOnly'],
  ['foot:backward=no', 'forwardOnly'],
  ['foot:forward=no', 'backwardOnly'],
  ['foot:forward=no | foot:backward=no', 'closed'],
  ['highway=via_ferrata | oneway=yes', 'ferrata forwardOnly'],
  ['highway=via_ferrata | oneway=yes | oneway:foot=no', 'ferrata'],
  ['highway=steps | oneway=-1', 'backwardOnly'],
  ['highway=footway | oneway=yes', 'forwardOnly'],
  ['highway=footway | oneway=yes | bicycle=yes', ''],
  ['oneway=yes | bicycle=no', 'forwardOnly'],
  ['oneway=yes | sac_scale=alpine_hiking', 'forwardOnly'],
  ['oneway=yes', ''],
  ['highway=track | oneway=yes | mtb:scale=0', ''],
  ['highway=residential | oneway=yes', 'carsAllowed'],
  ['highway=service', 'carsAllowed'],
  ['highway=service | vehicle=delivery', 'carsBarred'],
  ['highway=unclassified | access=customers', 'carsBarred'],
  ['highway=track | motor_vehicle=yes', 'carsAllowed'],
  ['highway=track | vehicle=no | motorcar=permissive', 'carsAllowed'],
  ['highway=track | access=yes | motor_vehicle=agricultural;forestry', 'carsBarred'],
  ['highway=track | motor_vehicle=yes | 4wd_only=yes', 'carsBarred'],
  ['highway=track | motor_vehicle=destination', ''],
  ['access=yes', ''],
])('a way with %s has the flags %j', (tags, names) => expect(namesOf(traitsOf(tags))).toBe(names));

test.each([
  ['ford=yes | seasonal=spring', 'ford'],
  ['highway=ford', 'ford'],
  ['ford=no | barrier=no', ''],
  ['ladder=yes', 'aided'],
  ['highway=ladder', 'aided'],
  ['hazard=falling_rocks', 'hazard'],
  ['barrier=gate', ''],
  ['barrier=gate | locked=no | opening_hours=24/7', ''],
  ['barrier=cattle_grid', ''],
  ['barrier=toll_booth', ''],
  ['barrier=gate | access=private', 'closed carsBarred'],
  ['barrier=gate | locked=yes', 'closed carsBarred'],
  ['barrier=gate | foot=no', 'closed'],
  ['barrier=gate | access=private | locked=yes | foot=yes', 'carsBarred'],
  ['barrier=gate | motor_vehicle=no', 'carsBarred'],
  ['barrier=gate | access=permit | locked=yes', 'permit carsBarred'],
  ['barrier=gate | opening_hours=08:00-18:00', 'closedAtTimes'],
  ['barrier=gate | locked:conditional=yes @ (Nov-Apr)', 'closedAtTimes'],
  ['barrier=lift_gate | locked=yes', 'carsBarred'],
  ['barrier=bollard', 'carsBarred'],
  ['barrier=block | access=yes', 'carsBarred'],
  ['barrier=chain | motorcar=yes', ''],
  ['barrier=kissing_gate', 'carsBarred'],
  ['barrier=stile | ladder=yes', 'carsBarred'],
  ['barrier=fence', 'closed carsBarred'],
  ['barrier=fence | ladder=yes', 'aided carsBarred'],
  ['barrier=fence | foot=yes', 'carsBarred'],
])('a node with %s has the flags %j', (tags, names) => {
  expect(namesOf(readNodeTraits(tagsOf(tags)))).toBe(names);
});

test('what is only of use to a route changes neither the line nor the words of a way', () => {
  const plain = traitsOf('sac_scale=hiking');
  for (const flags of Object.values(USE)) {
    expect(flags & ANY_CAUTION).toBe(0);
    expect(describeWays([{ ...plain, flags }])).toEqual(describeWays([plain]));
  }
});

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
      expect(trail(...ways)).toMatchObject({ difficulty: 'T4', line: 'alpine' });
    }
  });

  test('with an ungraded part is never passed off as easy', () => {
    expect(trail('sac_scale=hiking', 'surface=rock')).toMatchObject({
      difficulty: 'unknown',
      line: 'unknown',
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
        'Stream crossing',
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

import '@test/phone/storage';
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NO_DAY } from '@/domain/walks/day';
import { verdictOf } from '@/domain/walks/verdict';
import { changeDay, loadWalkingDay, useWalkingDay } from './followed-walk';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const released = readFileSync('test/fixtures/format-2/way-up.json', 'utf8');
const { peak, way } = JSON.parse(released);

async function afterRestartWith(text) {
  await changeDay(() => NO_DAY);
  await AsyncStorage.setItem('way-up', text);
  await loadWalkingDay();
  return useWalkingDay.getState();
}

test('a way stored in format 2 opens whole, keeps its start, and opens alike once stored again', async () => {
  const day = await afterRestartWith(released);
  expect(day.followed).toMatchObject({
    subject: { kind: 'peak', key: peak.key, name: peak.name, elevationM: peak.elevationM },
    startKind: way.startKind,
    startLandmark: way.landmark,
    line: way.line,
    legs: way.legs.map(({ traits, metres, to }) => ({ traits, lengthM: metres, to })),
    shortM: way.shortM,
    nearerPath: way.beyond,
    follows: way.follows,
    sights: way.huts,
  });
  expect(day.start).toMatchObject({ name: 'The car', lat: way.line[0].lat });
  expect(verdictOf(day.followed).cautions).toContain('Gates and crossings are not checked');
  const stored = await AsyncStorage.getItem('way-up');
  expect(JSON.parse(stored).version).toBe(2);
  expect(await afterRestartWith(stored)).toEqual(day);
});

test.each([
  ['is cut short', released.slice(0, 200)],
  ['is from a newer app', JSON.stringify({ version: 3, state: { route: way } })],
  ['has no line', JSON.stringify({ version: 1, peak, way: { ...way, line: [] } })],
  [
    'has a leg past its line',
    JSON.stringify({ version: 1, peak, way: { ...way, line: way.line.slice(0, 2) } }),
  ],
])('one that %s is not drawn, and is left as it is', async (_, text) => {
  expect((await afterRestartWith(text)).followed).toBeNull();
  expect(await AsyncStorage.getItem('way-up')).toBe(text);
});

import '@test/phone/storage';
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { chooseWay, loadChosenWay, useWaysDrawn } from './way-up';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const released = readFileSync('test/fixtures/format-2/way-up.json', 'utf8');
const { peak, way } = JSON.parse(released);

async function afterRestartWith(text) {
  await AsyncStorage.setItem('way-up', text);
  useWaysDrawn.setState({ chosen: null });
  await loadChosenWay();
  return useWaysDrawn.getState().chosen;
}

test('a way stored in format 2 opens whole, and is stored again without what the journal knows', async () => {
  expect(await afterRestartWith(released)).toEqual({ peak, way });
  await chooseWay({ ...peak, isFavourite: true }, way);
  expect(JSON.parse(await AsyncStorage.getItem('way-up'))).toEqual(JSON.parse(released));
});

test.each([
  ['is cut short', released.slice(0, 200)],
  ['is from a newer app', JSON.stringify({ version: 2, peak, way })],
  ['has no line', JSON.stringify({ version: 1, peak, way: { ...way, line: [] } })],
  [
    'has a leg past its line',
    JSON.stringify({ version: 1, peak, way: { ...way, line: way.line.slice(0, 2) } }),
  ],
])('one that %s is not drawn, and is left as it is', async (_, text) => {
  expect(await afterRestartWith(text)).toBeNull();
  expect(await AsyncStorage.getItem('way-up')).toBe(text);
});

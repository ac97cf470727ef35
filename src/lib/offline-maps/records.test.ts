import '@test/phone/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import released from '@test/fixtures/format-2/saved-areas.json';
import { deleteAllRecords, readRecords } from './records';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

test('saved areas of format 2 open whole, beside damaged ones, and are forgotten alone', async () => {
  const others = { 'saved-area/cut': '{"id":"cu', 'saved-area/odd': '{"id":1}', settings: '{}' };
  for (const [key, text] of Object.entries({ ...others, ...released })) {
    await AsyncStorage.setItem(key, text);
  }
  const areas = Object.values(released).map((text) => JSON.parse(text));
  expect(await readRecords()).toEqual({ areas, toRewrite: areas, damagedIds: ['cut', 'odd'] });
  await deleteAllRecords();
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

// The fixtures were written by release 0.3.0. They are never written again: add a folder.
import './phone/storage';
import { cpSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { verdictOf } from '@/domain/walks/verdict';
import { clock } from '@/lib/device/clock';
import { readRecords } from '@/lib/offline-maps/records';
import { readWithHeights } from '@/lib/walks/heights';
import { readWaysUp } from '@/lib/walks/read-ways-up';
import { loadWalkingDay, useWalkingDay } from '@/store/followed-walk';
import { cachedIn, cacheFile } from './cache';
import stored from './fixtures/format-3/async-storage.json';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

test('the searches, saved areas and followed walk of format 3 open whole', async () => {
  cpSync('test/fixtures/format-3/area-cache.db', cacheFile());
  for (const [key, value] of Object.entries(stored))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  await Promise.all([loadWalkingDay(), clock.persist.rehydrate()]);
  expect(useWalkingDay.getState()).toEqual(stored['way-up'].state);
  expect(clock.getState()).toEqual(stored['clock-check'].state);
  expect(await readRecords()).toEqual({
    areas: [stored['saved-area/valley']],
    toRewrite: [],
    damagedIds: [],
  });

  const { peaks, trails } = await cachedIn();
  expect([peaks.length, trails.map(({ name }) => name)]).toEqual([
    4,
    ['Höhenweg', 'Hornweg', 'Talweg'],
  ]);
  const { followed } = useWalkingDay.getState();
  const [walk] = await readWithHeights((await readWaysUp(followed.subject)).walks);
  expect(walk).toEqual(followed);
  expect(verdictOf(walk)).toMatchObject({
    label: 'T4',
    cautions: ['Unofficial path in part', 'Stream crossing'],
  });
});

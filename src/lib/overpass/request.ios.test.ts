import { filesIn, Paths } from 'expo-file-system';
import { startOverpass } from '@test/http';
import { disk } from '@tools/node-twins/disk';
import { wipe } from '@/hooks/app/wipe';
import { overpassAt } from './request';

const BOX = { south: 46.4, west: 7.9, north: 46.6, east: 8.1 };

let overpass;
beforeEach(async () => (overpass = await startOverpass()));
afterEach(() => {
  overpass.close();
  expect(filesIn(Paths.cache)).toEqual([]);
});

function ask(respond) {
  overpass.respond = respond;
  return overpassAt(overpass.url)(BOX, 'close', new AbortController().signal);
}

test('a reply becomes text without the JavaScript decoder, a letter split between chunks included', async () => {
  const decode = jest.spyOn(TextDecoder.prototype, 'decode');
  const bytes = Buffer.from('{"name":"富士山"}');
  const text = await ask((response) => {
    // The server has used it to read the query.
    decode.mockClear();
    response.write(bytes.subarray(0, 10), () =>
      setTimeout(() => response.end(bytes.subarray(10)), 20),
    );
  });
  expect([text, decode.mock.calls]).toEqual(['{"name":"富士山"}', []]);
});

test('a reply that goes on past 40 MB is refused before its end', () =>
  expect(ask((response) => response.write(' '.repeat(40_000_001)))).rejects.toMatchObject({
    reason: 'tooMuch',
  }));

test('a full phone is named as the cause', async () => {
  disk.leaveFree(1000);
  await expect(ask((response) => response.end(' '.repeat(2000)))).rejects.toMatchObject({
    reason: 'outOfSpace',
  });
});

test('deleting all data takes the copy of a reply during which the app was ended', async () => {
  disk.killAfter(2);
  await expect(ask((response) => response.end('{}'))).rejects.toThrow();
  disk.killAfter(Infinity);
  expect(filesIn(Paths.cache)).toHaveLength(1);
  await wipe();
});

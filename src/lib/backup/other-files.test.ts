import { onDrive, restore, restoreAndTell, save } from '@test/backup';
import { readdirSync, readFileSync } from 'node:fs';
import { everything, logAscent, storePhotoFile, switchToNewPhone } from '@test/phone/journal';
import { photo, snapshot } from '@test/records';
import { disk } from '@tools/node-twins/disk';

const zip = require('@zip.js/zip.js/index-native.cjs');
zip.configure({ useWebWorkers: false });

let whole, bytes, content;
beforeEach(async () => {
  await logAscent({ notes: 'Föhn 🏔', photos: [photo('p'), photo('q')], workout: snapshot('w') });
  whole = await everything();
  storePhotoFile('left.jpg');
  bytes = readFileSync((await save()).path);
  content = {};
  for (const entry of await new zip.ZipReader(
    new zip.Uint8ArrayReader(new Uint8Array(bytes)),
  ).getEntries()) {
    content[entry.filename] = Buffer.from(await entry.arrayBuffer()).toString();
  }
  await switchToNewPhone();
});

async function zipped(files, options = {}) {
  const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter(), options);
  for (const [name, text] of Object.entries(files)) {
    if (text !== undefined)
      await writer.add(name, new zip.Uint8ArrayReader(new Uint8Array(Buffer.from(text))));
  }
  return writer.close();
}
const renamed = (rename) =>
  Object.fromEntries(Object.entries(content).map(([name, text]) => [rename(name), text]));
const changed = (name, text) => zipped({ ...content, [name]: text });
const replaced = (from, to) => changed('journal.json', content['journal.json'].replace(from, to));
function edited(change) {
  const records = JSON.parse(content['journal.json']);
  change(records);
  return changed('journal.json', JSON.stringify(records));
}
const spoiled = (text) =>
  Buffer.from(bytes).fill('!', bytes.indexOf(text), bytes.indexOf(text) + 1);

test('the zip holds what the documentation says', () => {
  expect(Object.keys(content)).toEqual([
    'workouts/a1.json',
    'photos/2024-07-14-p.jpg',
    'photos/2024-07-14-q.jpg',
    'photos-without-ascent/left.jpg',
    'journal.json',
  ]);
  const [example] = readFileSync('docs/backup.md', 'utf8').match(/(?<=```json)[^`]+/);
  const keysOf = (value) =>
    Array.isArray(value)
      ? keysOf(value[0])
      : value &&
        typeof value === 'object' &&
        Object.fromEntries(Object.entries(value).map(([key, it]) => [key, keysOf(it) || true]));
  expect(keysOf(JSON.parse(content['journal.json']))).toEqual(keysOf(JSON.parse(example)));
  expect(JSON.parse(content['workouts/a1.json'])).toEqual(snapshot('w'));
});

test.each([
  ['compressed', () => zipped(content, { dataDescriptor: false })],
  ['with data descriptors and Zip64', () => zipped(content, { zip64: true, dataDescriptor: true })],
  ['with backslashes', () => zipped(renamed((name) => name.replace('/', '\\')))],
  [
    'in a folder, by a Mac',
    () =>
      zipped({
        ...renamed((name) => `Sicherung ü/${name}`),
        'Sicherung ü/.DS_Store': 'x',
        '__MACOSX/Sicherung ü/._journal.json': 'x',
      }),
  ],
  [
    'with a BOM and CRLF',
    () => changed('journal.json', `\ufeff${content['journal.json'].replaceAll('\n', '\r\n')}`),
  ],
])('a backup that was zipped again %s restores', async (_, make) => {
  await restore(onDrive(await make()));
  expect(await everything()).toEqual(whole);
});

test('a name in the zip is never used as a path', async () => {
  const name = '../../escaped.jpg';
  const from = 'photos/2024-07-14-p.jpg';
  await restore(
    onDrive(
      await zipped({
        ...renamed((it) => it.replace(from, name)),
        'journal.json': content['journal.json'].replace(from, name),
      }),
    ),
  );
  expect(await everything()).toEqual(whole);
  expect(readdirSync(disk.folder, { recursive: true }).join()).not.toMatch('escaped');
});

test.each([
  ['This file is empty', () => ''],
  ['not a zip file', () => content['journal.json']],
  ['cut short', () => bytes.subarray(0, -1 - 22)],
  ['cut short', () => bytes.subarray(0, 40)],
  ['not a Summit Journal backup. It holds no journal.json', () => zipped({ 'holiday.jpg': 'x' })],
  ['not a Summit Journal backup', () => changed('journal.json', '{"entries":[]}')],
  ['several backups', () => zipped({ ...content, ...renamed((name) => `older/${name}`) })],
  ['newer version', () => changed('journal.json', '{"app":"hiking-summit-journal","format":4}')],
  ['has a password', () => zipped(content, { password: 'x', zipCrypto: true })],
  [
    'journal.json is not valid JSON',
    () => changed('journal.json', content['journal.json'].slice(0, -9)),
  ],
  [
    'journal.json is not UTF-8',
    () => changed('journal.json', Buffer.from(content['journal.json'], 'latin1')),
  ],
  ['lacks its summits or ascents', () => edited((records) => delete records.ascents)],
])('a bad file changes nothing, and the message says: %s', async (message, make) => {
  await logAscent({ id: 'mine', photos: [photo('mine')] });
  const before = await everything();
  await expect(restore(onDrive(await make()))).rejects.toThrow(message);
  expect(await everything()).toEqual(before);
  expect(readdirSync(`${disk.folder}/Caches`)).toEqual([]);
});

test.each([
  ['photo 2, which is missing or damaged', [1, 1, 1, 1], () => spoiled('picture q')],
  ['photo 2', [1, 1, 1, 1], () => changed('photos/2024-07-14-q.jpg', undefined)],
  ['photo 2', [1, 1, 1, 1], () => changed('photos/2024-07-14-q.jpg', '')],
  [
    'a photo, which has a wrong or missing id',
    [1, 1, 1, 1],
    () => replaced('"id":"p"', '"id":"../p"'),
  ],
  ['its workout, which is missing or damaged', [1, 1, 2, 0], () => spoiled('"hrAvg"')],
  ['its workout', [1, 1, 2, 0], () => changed('workouts/a1.json', undefined)],
  ['its workout', [1, 1, 2, 0], () => changed('workouts/a1.json', '{"workoutId":"w"}')],
  [
    'its workout',
    [1, 1, 2, 0],
    () => changed('workouts/a1.json', content['workouts/a1.json'].padEnd(2e6 + 1)),
  ],
  [
    'the ascent, which has a wrong or missing gainM',
    [0, 0, 0, 0],
    () => replaced('"gainM":1100', '"gainM":-1'),
  ],
  [
    'the ascent, which has a wrong or missing date',
    [0, 0, 0, 0],
    () => replaced('"2024-07-14"', '"2024-02-30"'),
  ],
  [
    'the ascent, which is listed twice',
    [1, 1, 2, 1],
    () => edited(({ ascents }) => ascents.push(ascents[0])),
  ],
  [
    'the ascent, which has a wrong or missing record',
    [1, 1, 2, 1],
    () => edited(({ ascents }) => ascents.unshift(null)),
  ],
  [
    'the ascent, which has a wrong or missing summit',
    [0, 0, 0, 0],
    () => edited(({ summits }) => summits.pop()),
  ],
  [
    'the summit, which has a wrong or missing lat',
    [1, 1, 2, 1],
    () => edited(({ summits }) => summits.push({ ...summits[0], id: 'x', osmId: '9', lat: 465 })),
  ],
  [
    'the summit, which is listed twice',
    [1, 1, 2, 1],
    () => edited(({ summits }) => summits.push({ ...summits[0], id: 'x' })),
  ],
])('a bad item costs only itself, and is named: %s', async (message, counts, make) => {
  const [, ...details] = await restoreAndTell(onDrive(await make()));
  expect(details).toEqual([
    expect.stringMatching(`^(Mittelhorn|Unknown summit).*: left out ${message}`),
  ]);
  const { summits, ascents, photos, workouts, files } = await everything();
  expect([summits, ascents, photos, workouts].map(({ length }) => length)).toEqual(counts);
  expect(Object.keys(files)).toEqual(photos.map((it) => it.file_uri));
});

import { restore, save } from '@test/backup';
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { files } from '@test/phone/file-system';
import {
  drive,
  everything,
  logAscent,
  storePhotoFile,
  switchToNewPhone,
} from '@test/phone/journal';
import { photo, snapshot } from '@test/records';
import { disk } from '@tools/node-twins/disk';
import { journal } from '../journal/database';
import { photoFolder } from '../photos/files';
import { sweepStrayPhotos } from '../photos/sweep';
import { explain } from '../problems';
import { discardUnfinished } from './dialogs';

beforeEach(async () => {
  await logAscent({ photos: [photo('p'), photo('q')], workout: snapshot('w') });
  storePhotoFile('p.jpg', 'p'.repeat(1.2e6));
  storePhotoFile('q.jpg', 'q'.repeat(1e6));
});

const cancelAt = (step) => (done) => {
  if (done === step) throw new Error('Cancelled');
};

test.each([0, 2, 3])('cancelling at step %i leaves no file, and restores nothing', async (step) => {
  await expect(save(cancelAt(step))).rejects.toThrow('Cancelled');
  expect([drive.files(), await discardUnfinished()]).toEqual([[], false]);
  const backup = await save();
  await switchToNewPhone();
  const empty = await everything();
  await expect(restore(backup, cancelAt(step))).rejects.toThrow('Cancelled');
  expect(await everything()).toEqual(empty);
});

test.each(['ios', 'android'])(
  'on %s a backup that does not fit leaves no file',
  async (platform) => {
    files.reset(platform);
    files.folder = `${disk.folder}/Downloads`;
    mkdirSync(files.folder);
    disk.leaveFree(1.5e6);
    await expect(save()).rejects.toThrow('not enough room');
    expect(readdirSync(files.folder)).toEqual([]);
  },
);

test('a folder that does not keep what is appended is noticed', async () => {
  files.keepsAppends = false;
  await expect(save()).rejects.toThrow('did not keep the whole file');
  expect(drive.files()).toEqual([]);
});

test.each([0, 1.5])('a restore with room for %d backups changes nothing', async (room) => {
  const backup = await save();
  await switchToNewPhone();
  const empty = await everything();
  disk.leaveFree(room * statSync(backup.path).size + 1e5);
  expect(await restore(backup).catch(explain)).toMatch('out of storage');
  expect(await everything()).toEqual(empty);
});

test('a photo that was being brought back when the restore was killed is not left half written', async () => {
  const [whole, backup] = [await everything(), await save()];
  for (let changes = 0; changes < 7; changes++) {
    rmSync(`${photoFolder().path}/p.jpg`);
    disk.killAfter(changes);
    await restore(backup).catch(() => {});
    disk.killAfter(Infinity);
    await restore(backup);
    expect(await everything()).toEqual(whole);
  }
});

test('a backup that is killed part way cannot be restored, and the next start removes it', async () => {
  disk.killAfter(3);
  await expect(save()).rejects.toThrow('killed');
  disk.killAfter(Infinity);
  const [path] = drive.files();
  await expect(restore({ path })).rejects.toThrow('cut short');
  expect([await discardUnfinished(), drive.files()]).toEqual([true, []]);
});

test('wherever a restore is killed, the next start finds all of it or none', async () => {
  const [whole, backup] = [await everything(), await save()];
  const outcomes = new Set();
  for (let changes = 0, wasKilled = true; wasKilled; changes++) {
    await switchToNewPhone();
    const empty = await everything();
    disk.killAfter(changes);
    const isDone = await restore(backup).then(Boolean, () => false);
    wasKilled = disk.wasKilled();
    disk.killAfter(Infinity);
    await journal.close();
    await sweepStrayPhotos(null);
    expect(await everything()).toEqual(isDone ? whole : empty);
    outcomes.add(isDone);
  }
  expect(outcomes.size).toBe(2);
});

// Saves and restores as the buttons do, under Node, on the phone's file stand-ins.
import './phone/storage';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chooseDestination, chooseSource } from '@/lib/backup/dialogs';
import { restoreBackup } from '@/lib/backup/restore';
import { saveBackup } from '@/lib/backup/save';
import { describeRestored } from '@/lib/backup/wording';
import { files } from './phone/file-system';
import { drive, switchToNewPhone } from './phone/journal';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

let count = 0;

export async function save(onProgress = () => {}) {
  const name = `${count++}.zip`;
  const saved = await saveBackup(await chooseDestination(name), onProgress);
  return { ...saved, path: join(files.folder, name) };
}

const decline = () => Promise.reject(new Error('Declined'));

export async function restore({ path }, onProgress = () => {}, confirmSetAside = decline) {
  files.picked = path;
  return restoreBackup(await chooseSource(), onProgress, confirmSetAside);
}

export const NOTHING_MISSING = 'Backup restored. It held nothing that was missing here.';

export const restoreAndTell = async (backup, units = 'metric') =>
  describeRestored(await restore(backup), units);

/** Makes the edits on a copy of this journal, and gives that copy's backup. */
export async function backupOfOtherPhone(edit) {
  const common = await save();
  await edit();
  const backup = await save();
  await switchToNewPhone();
  await restore(common);
  return backup;
}

export function onDrive(bytes) {
  const path = join(drive.folder, `${count++}.zip`);
  writeFileSync(path, bytes);
  return { path };
}

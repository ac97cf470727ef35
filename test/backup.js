// Saves and restores as the buttons do, under Node, on the phone's file stand-ins.
import './phone/storage';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chooseDestination, chooseSource } from '@/lib/backup/dialogs';
import { restoreBackup } from '@/lib/backup/restore';
import { saveBackup } from '@/lib/backup/save';
import { files } from './phone/file-system';
import { drive } from './phone/journal';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

let count = 0;

export async function save(onProgress = () => {}) {
  const name = `${count++}.zip`;
  const saved = await saveBackup(await chooseDestination(name), onProgress);
  return { ...saved, path: join(files.folder, name) };
}

export async function restore({ path }, onProgress = () => {}) {
  files.picked = path;
  return restoreBackup(await chooseSource(), onProgress);
}

export function onDrive(bytes) {
  const path = join(drive.folder, `${count++}.zip`);
  writeFileSync(path, bytes);
  return { path };
}

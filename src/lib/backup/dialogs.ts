// The system's dialogs, and the files behind them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync, deleteAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { appendTo } from '../append-to';
import { messageOf, Problem } from '../problems';
import type { Destination, Source } from './types';

const UNFINISHED = 'unfinished-backup';

const workingCopy = (): File => new File(Paths.cache, 'restoring.zip');

export const deleteWorkingCopy = (): Promise<void> =>
  deleteAsync(workingCopy().uri, { idempotent: true });

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/cancelled/i.test(messageOf(error))) return null;
    throw error;
  }
}

/** Writes straight into the chosen folder, so a full phone can back up to a card or a drive. */
export async function chooseDestination(name: string): Promise<Destination | null> {
  const folder = await pickFolder();
  if (!folder) return null;
  const file = folder.createFile(name, 'application/zip');
  await AsyncStorage.setItem(UNFINISHED, file.uri).catch(() => undefined);
  const forget = (): Promise<void> => AsyncStorage.removeItem(UNFINISHED);
  let written = 0;
  return {
    append(bytes) {
      appendTo(file, bytes);
      written += bytes.length;
    },
    async finish() {
      // Android lets the app behind a folder take an append for a fresh start.
      if (file.size !== written)
        throw new Problem(
          'That place did not keep the whole file. Choose a folder on the phone, a card or a drive.',
        );
      await forget();
    },
    async discard() {
      file.delete();
      await forget();
    },
  };
}

/** Tells whether the app was ended while it saved a backup, and removes the part that was written. */
export async function discardUnfinished(): Promise<boolean> {
  const uri = await AsyncStorage.getItem(UNFINISHED);
  if (uri === null) return false;
  await AsyncStorage.removeItem(UNFINISHED);
  try {
    new File(uri).delete();
  } catch {
    // iOS takes the folder away when the app ends. Without its list of contents the part opens nowhere.
  }
  return true;
}

export async function chooseSource(): Promise<Source | null> {
  // Any type: many apps that pass a zip on label it as something else.
  const { result: picked } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!picked) return null;
  const copy = workingCopy();
  try {
    // iOS hands over a copy. Android hands over the user's own file, perhaps through a pipe, from
    // which `File.copy` takes 0 bytes and succeeds.
    if (Platform.OS === 'ios') await picked.move(copy, { overwrite: true });
    else await copyAsync({ from: picked.uri, to: copy.uri });
  } catch (error) {
    await deleteWorkingCopy();
    throw error;
  }
  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      handle.close();
      await deleteWorkingCopy();
    },
  };
}

import { mapInSlices } from '@/domain/slices';
import { markLoose } from '../journal/loose-photos';
import { mergeRecords, type Merged } from '../journal/merge';
import { photoFileName } from '../journal/photos';
import { listPhotoFiles, writePhotoFile } from '../photos/files';
import { deletePhotoFiles } from '../photos/store';
import { openBackup, type OpenBackup } from './open';
import type { OnProgress, Source } from './types';

export interface Restored extends Merged {
  photosAdded: number;
}

/** The name here for each photo that is missing, by its name in the zip. */
async function photosToCopy({ ascents }: OpenBackup): Promise<Map<string, string>> {
  const here = new Set(await listPhotoFiles());
  const wanted = new Map<string, string>();
  await mapInSlices(ascents, ({ photos }) => {
    for (const { id, file } of photos) {
      if (file !== null && !here.has(photoFileName(id))) wanted.set(file, photoFileName(id));
    }
  });
  return wanted;
}

async function restore(backup: OpenBackup, onProgress: OnProgress): Promise<Restored> {
  const toCopy = await photosToCopy(backup);
  const names = [...toCopy.values()];
  const workouts = new Map(
    backup.ascents.flatMap(({ id, workout }) => (workout ? [[id, workout.file]] : [])),
  );
  const ascents = await mapInSlices(backup.ascents, ({ photos, workout, ...ascent }) => ({
    ...ascent,
    workoutId: workout?.id ?? null,
    photos: photos.map((photo) => ({ ...photo, fileUri: photoFileName(photo.id) })),
  }));
  let done = 0;
  const step = (): void => onProgress(done++, toCopy.size + workouts.size + 1);

  // Files come before the rows that name them. Until then they are loose, and so are swept if the app is ended.
  await markLoose(names);
  try {
    await backup.readPhotos(
      (file) => toCopy.has(file),
      (file, bytes) => {
        step();
        return writePhotoFile(toCopy.get(file)!, bytes);
      },
    );
    step();
    const merged = await mergeRecords({ summits: backup.summits, ascents }, (ascentId) => {
      step();
      return backup.readWorkout(workouts.get(ascentId)!);
    });
    return { ...merged, photosAdded: toCopy.size };
  } catch (error) {
    await deletePhotoFiles(names);
    throw error;
  }
}

/** Adds a backup's records and photos. If it fails or is cancelled, the journal is as it was. */
export const restoreBackup = (source: Source, onProgress: OnProgress): Promise<Restored> =>
  openBackup(source)
    .then((backup) => restore(backup, onProgress))
    .finally(() => source.close().catch(() => undefined));

import { isValid, parse } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { Photo } from '@/domain/journal/records';
import { loadDraft } from '../journal/draft';
import { unrecordedFiles } from '../journal/photos';
import {
  deletePhotoFile,
  deleteTemporaryFiles,
  discardTemporaryFile,
  keepPhotoFile,
  listPhotoFiles,
} from './files';

const LONG_EDGE = 2560;
const JPEG_QUALITY = 0.85;

// A file is written before any draft or row names it, and the sweep must not take it meanwhile.
const writtenSinceStart = new Set<string>();

function takenAt(exif: ImagePickerAsset['exif']): number | null {
  const moment = parse(String(exif?.DateTimeOriginal), 'yyyy:MM:dd HH:mm:ss', 0);
  return isValid(moment) ? moment.getTime() : null;
}

/** Encoding afresh also drops every tag, the GPS position among them. */
async function downsize(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release: () => void }[] = [context];
  try {
    // Measured after decoding, when the camera's rotation has been applied.
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > LONG_EDGE) {
      context.resize(image.width >= image.height ? { width: LONG_EDGE } : { height: LONG_EDGE });
      image = await context.renderAsync();
      held.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    held.forEach((object) => object.release());
  }
}

export async function importPhoto(asset: ImagePickerAsset): Promise<Photo> {
  const { uri, width, height } = await downsize(asset.uri);
  const id = randomUUID();
  const fileUri = `${id}.jpg`;
  writtenSinceStart.add(fileUri);
  await keepPhotoFile(uri, fileUri);
  return { id, fileUri, width, height, takenAt: takenAt(asset.exif) };
}

/** Tidying up never fails the work before it: what stays is a stray, and the next start sweeps it. */
export async function deletePhotoFiles(names: string[]): Promise<void> {
  await Promise.allSettled(names.map(deletePhotoFile));
}

export async function discardPicked(assets: ImagePickerAsset[]): Promise<void> {
  await Promise.allSettled(assets.map(({ uri }) => discardTemporaryFile(uri)));
}

/** Deletes those of the files that the journal does not name. */
export const deleteIfUnrecorded = async (names: string[]): Promise<void> =>
  deletePhotoFiles(await unrecordedFiles(names));

/** Rejects, and so deletes no stored photo, when the journal or the draft cannot be read. */
export async function sweepStrayPhotos(): Promise<void> {
  const files = await listPhotoFiles();
  const draft = await loadDraft();
  // A draft is stored before any picker opens, so without one no temporary copy is in use.
  if (!draft) await deleteTemporaryFiles();
  const drafted = new Set(draft?.photos.map(({ fileUri }) => fileUri));
  await deleteIfUnrecorded(
    files.filter((name) => !drafted.has(name) && !writtenSinceStart.has(name)),
  );
}

export async function deleteAllPhotos(): Promise<void> {
  await Promise.all((await listPhotoFiles()).map(deletePhotoFile));
  await deleteTemporaryFiles();
}

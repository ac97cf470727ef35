import { isValid, parse } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { photoFileName, type Photo } from '@/domain/journal/records';
import { forgetLoose, listLoose, markLoose } from '../journal/loose-photos';
import { deletePhotoFile, discardTemporaryFile, keepPhotoFile } from './files';

const LONG_EDGE = 2560;
const JPEG_QUALITY = 0.85;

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
  const fileUri = photoFileName(id);
  await markLoose([fileUri]);
  await keepPhotoFile(uri, fileUri);
  return { id, fileUri, width, height, takenAt: takenAt(asset.exif) };
}

/** Deletes those of the files that the journal lists as loose. */
export async function deletePhotoFiles(names: string[]): Promise<void> {
  const given = new Set(names);
  try {
    const loose = (await listLoose()).filter((name) => given.has(name));
    for (const name of loose) await deletePhotoFile(name);
    if (loose.length > 0) await forgetLoose(loose);
  } catch {
    // Tidying up never fails the work before it: what stays is listed, and the next start sweeps it.
  }
}

export async function discardPicked(assets: ImagePickerAsset[]): Promise<void> {
  await Promise.allSettled(assets.map(({ uri }) => discardTemporaryFile(uri)));
}

import { forgetDraft, type StoredDraft } from '../journal/draft';
import { listLoose, keepLoosePhotos } from '../journal/loose-photos';
import { deleteTemporaryFiles } from './files';
import { deletePhotoFiles } from './store';

/**
 * Deletes the files that the last run left half-added or half-deleted. It must start before the
 * editor can, as a photo that is being added is loose too.
 */
export async function sweepStrayPhotos(draft: StoredDraft): Promise<void> {
  // Any loose photo may be an unreadable draft's, and the only copy of what the camera took.
  if (draft === 'unreadable') return keepLoosePhotos().then(forgetDraft);
  const drafted = new Set(draft?.photos.map(({ fileUri }) => fileUri));
  const loose = await listLoose();
  // A draft is stored before any picker opens, so without one no temporary copy is in use.
  if (!draft) await deleteTemporaryFiles();
  await deletePhotoFiles(loose.filter((name) => !drafted.has(name)));
}

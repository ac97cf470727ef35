import { createQueue } from '../sqlite/connection';

/** Sweeping, saving, restoring and wiping each assume that no other of them changes the photo folder. */
export const withPhotoFolderLock = createQueue();

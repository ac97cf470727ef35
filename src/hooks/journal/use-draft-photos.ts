import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AscentDraft } from '@/domain/journal/ascent-form';
import { formatCount } from '@/domain/quantities/format';
import { MAX_PHOTOS, type Photo } from '@/domain/journal/records';
import { explainDenied } from '@/lib/device/denied';
import { storeDraft } from '@/lib/journal/draft';
import { pickPhotos, recoverPicked, type PhotoOrigin, type Picked } from '@/lib/photos/picker';
import { deletePhotoFiles, discardPicked, importPhoto } from '@/lib/photos/store';
import { isOutOfSpace, OUT_OF_SPACE } from '@/lib/problems';
import { useAction } from '../use-action';

const FULL = `An ascent holds up to ${MAX_PHOTOS} photos.`;
const DOUBLE_TAP_MS = 500;
const DENIED: Record<PhotoOrigin, [title: string, message: string]> = {
  camera: ['Camera access is off', 'To take a photo for this ascent, allow camera access.'],
  library: ['Photo access is off', 'To add photos to this ascent, allow access to your photos.'],
};

export interface DraftPhotos {
  add: (origin: PhotoOrigin) => void;
  remove: (photo: Photo) => void;
  isBusy: boolean;
  progress: string | null;
  problem: string | null;
}

/** Adds photos to a draft. When the editor closes, files that were not saved are deleted. */
export function useDraftPhotos(
  draft: AscentDraft,
  changePhotos: (update: (photos: Photo[]) => Photo[]) => void,
): DraftPhotos & { tidyUp: () => Promise<void> } {
  const [progress, setProgress] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const files = useRef(draft.photos.map(({ fileUri }) => fileUri));
  const isClosed = useRef(false);
  const removedAt = useRef(0);
  // Below 0 after a restore, which keeps the photos of both phones.
  const room = MAX_PHOTOS - draft.photos.length;

  async function tidyUp(): Promise<void> {
    isClosed.current = true;
    await deletePhotoFiles(files.current);
  }

  // Its file goes at once if it was never saved: the form may be unchanged again, and close unasked.
  function remove({ id, fileUri }: Photo): void {
    // The next photo's button moves under the finger, where a double tap would meet it.
    if (Math.abs(Date.now() - removedAt.current) < DOUBLE_TAP_MS) return;
    removedAt.current = Date.now();
    setProblem(null);
    changePhotos((photos) => photos.filter((photo) => photo.id !== id));
    void deletePhotoFiles([fileUri]);
  }

  async function importAll(picked: Picked): Promise<void> {
    const failures: unknown[] = [];
    let added = 0;
    for (const [index, asset] of picked.entries()) {
      if (added >= room || isClosed.current) break;
      setProgress(`Adding photo ${index + 1} of ${picked.length}…`);
      try {
        const photo = await importPhoto(asset);
        files.current.push(photo.fileUri);
        added++;
        changePhotos((photos) => [...photos, photo]);
      } catch (error) {
        failures.push(error);
      }
    }
    await discardPicked(picked);
    if (isClosed.current) return tidyUp();
    const over = picked.length - added - failures.length;
    const unreadable = `${formatCount(failures.length, 'photo')} could not be read.`;
    const problems = [
      failures.length > 0 && (failures.some(isOutOfSpace) ? OUT_OF_SPACE : unreadable),
      over > 0 && `${FULL} ${formatCount(over, 'photo')} did not fit.`,
    ];
    setProblem(problems.filter(Boolean).join(' ') || null);
    setProgress(null);
  }

  const adding = useAction('No photo was added', async (from: PhotoOrigin | Picked) => {
    if (Array.isArray(from)) return importAll(from);
    if (room <= 0)
      return setProblem(`${FULL} Remove ${room === 0 ? 'one' : 1 - room} to add another.`);
    // Android may end the app while the camera is open.
    await storeDraft(draft);
    const picked = await pickPhotos(from, room);
    return picked === 'denied' ? explainDenied(...DENIED[from]) : importAll(picked);
  });

  const takeRecovered = useEffectEvent((picked: Picked) => picked.length > 0 && adding.run(picked));
  useEffect(() => void recoverPicked().then(takeRecovered), []);

  return { add: adding.run, remove, isBusy: adding.isRunning, progress, problem, tidyUp };
}

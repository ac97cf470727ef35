import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { formatCount } from '@/domain/quantities/format';
import { areaCache, onCacheLoss } from '@/lib/area-cache/database';
import { deleteWorkingCopy, discardUnfinished } from '@/lib/backup/dialogs';
import { ask } from '@/lib/device/ask';
import { keepOutOfBackups } from '@/lib/device/backup';
import { clock } from '@/lib/device/clock';
import { watchDisconnected } from '@/lib/device/connection';
import { readStoredDraft } from '@/lib/journal/draft';
import { findLoss, hasRecords, rememberHasRecords } from '@/lib/backup/lost-journal';
import { sweepStrayPhotos } from '@/lib/photos/sweep';
import { withPhotoFolderLock } from '@/lib/photos/lock';
import { explain } from '@/lib/problems';
import { reportDisconnected } from '@/store/connectivity';
import { loadWalkingDay } from '@/store/followed-walk';
import { loadSettings } from '@/store/settings';
import { watchSavedAreas } from '../offline/upkeep';
import { restoreFromFile } from '../use-backup';
import { tellOfCacheLoss } from './use-storage';
import { finishWipe } from './wipe';

const EDITOR = '/log-ascent';
// The check reads the whole cache, so it lets the map draw first.
const CHECK_CACHE_AFTER_MS = 3000;

// A chore that fails is tried again at the next start, and a screen that needs its data says why.
const ignore = (): undefined => undefined;

async function loadFirst(): Promise<true> {
  await finishWipe().catch((error: unknown) => {
    void ask({ title: 'Not everything was deleted', message: explain(error) });
  });
  await Promise.all([loadSettings(), loadWalkingDay(), clock.persist.rehydrate()]);
  return true;
}

async function offerRestoreIfLost(): Promise<void> {
  const loss = await findLoss();
  if (!loss) return;
  const kept = ` The app still has ${formatCount(loss.photosLeft, 'photo')} from it, and keeps them.`;
  const isWanted = await ask({
    title: 'Your journal is gone',
    message: `Its file is missing or empty. A backup can bring it back.${loss.photosLeft > 0 ? kept : ''}`,
    confirm: 'Restore backup',
    cancel: 'Not now',
  });
  if (!isWanted) return;
  router.navigate('/settings');
  void restoreFromFile();
}

/** Tidies up after the last run, and says what it left undone. */
async function pickUp(reopenEditor: () => void): Promise<void> {
  const draft = await readStoredDraft();
  withPhotoFolderLock(() => sweepStrayPhotos(draft).finally(deleteWorkingCopy)).catch(ignore);
  if (draft === 'unreadable') {
    await ask({
      title: 'An unsaved ascent was lost',
      message:
        'What was in the editor when the app ended could not be read. No saved ascent was changed.',
    });
  } else if (draft) reopenEditor();
  if (await discardUnfinished().catch(ignore)) {
    await ask({
      title: 'The last backup was not finished',
      message:
        'The app was closed part way. If that file is still there, it cannot be restored. Save a new one in Settings.',
    });
  }
  await offerRestoreIfLost();
}

/** Loads what the first screen needs, and starts the chores that it need not wait for. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts({
    Fraunces_400Regular,
    Fraunces_600SemiBold,
    IBMPlexMono_500Medium,
  });
  const first = useQuery({ queryKey: ['start-up'], queryFn: loadFirst });
  const isReady = (hasFonts || fontError !== null) && !first.isPending;

  useEffect(() => onCacheLoss(tellOfCacheLoss), []);
  useEffect(() => watchDisconnected(reportDisconnected), []);
  useEffect(() => (isReady ? watchSavedAreas() : undefined), [isReady]);

  useEffect(() => {
    keepOutOfBackups().catch((error: unknown) =>
      ask({ title: 'Your journal may be copied to iCloud', message: explain(error) }),
    );
    const timer = setTimeout(() => areaCache.check().catch(ignore), CHECK_CACHE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const pathname = usePathname();
  const reopenEditor = useEffectEvent(() => pathname !== EDITOR && router.push(EDITOR));
  const [hasPickedUp, setPickedUp] = useState(false);
  useEffect(() => {
    if (isReady)
      void pickUp(reopenEditor)
        .catch(ignore)
        .then(() => setPickedUp(true));
  }, [isReady]);

  // Every change to the journal runs this again, so that the next start knows what to expect.
  useQuery({
    queryKey: ['journal', 'has-records'],
    queryFn: () =>
      hasRecords()
        .then(rememberHasRecords)
        .then(() => true),
    enabled: hasPickedUp,
  });

  return isReady;
}

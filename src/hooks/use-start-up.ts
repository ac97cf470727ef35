import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ask } from '@/lib/device/ask';
import { keepOutOfBackups } from '@/lib/device/backup';
import { watchDisconnected } from '@/lib/device/connection';
import { loadDraft } from '@/lib/journal/draft';
import { sweepStrayPhotos } from '@/lib/photos/store';
import { explain } from '@/lib/problems';
import { loadSettings } from '@/store/settings';
import { reportDisconnected } from '@/store/connectivity';

const EDITOR = '/log-ascent';
// The sweep reads the whole photo folder, so it lets the map draw first.
const SWEEP_AFTER_MS = 2000;

/** Loads what the first screen needs, and starts the chores that it need not wait for. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts({
    Fraunces_400Regular,
    Fraunces_600SemiBold,
    IBMPlexMono_500Medium,
  });
  const settings = useQuery({
    queryKey: ['start-up'],
    queryFn: () => loadSettings().then(() => true),
  });
  const isReady = (hasFonts || fontError !== null) && !settings.isPending;

  useEffect(() => watchDisconnected(reportDisconnected), []);

  useEffect(() => {
    keepOutOfBackups().catch((error: unknown) =>
      ask({ title: 'Your journal may be copied to iCloud', message: explain(error) }),
    );
    // If the journal cannot be read nothing is swept, and its screens say why.
    const timer = setTimeout(() => sweepStrayPhotos().catch(() => undefined), SWEEP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const pathname = usePathname();
  const reopenEditor = useEffectEvent(() => pathname !== EDITOR && router.push(EDITOR));
  useEffect(() => {
    if (isReady) void loadDraft().then((draft) => draft && reopenEditor());
  }, [isReady]);

  return isReady;
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { formatCount } from '@/domain/quantities/format';
import { peaksWithSavedState } from '@/domain/peaks/pairing';
import { osmIdInKey, unsaved, type Peak } from '@/domain/peaks/peaks';
import type { SummitValues } from '@/domain/journal/summit-form';
import { readPeakById } from '@/lib/area-cache/read-peaks';
import { ask } from '@/lib/device/ask';
import { tick } from '@/lib/device/haptics';
import {
  deleteSummit,
  getSummit,
  listSavedSummits,
  setFavourite,
  upsertManualSummit,
} from '@/lib/journal/summits';
import { deletePhotoFiles } from '@/lib/photos/store';
import { showToast } from '@/store/toast';
import { closeWalk, useWalkingDay } from '@/store/followed-walk';
import { closeCards, useMapSession } from '@/store/map-session';
import { queryClient, reread } from '../query-client';
import { useAction, type Action } from '../use-action';

export const useSavedSummits = (): UseQueryResult<Peak[]> =>
  useQuery({ queryKey: ['journal', 'summits'], queryFn: listSavedSummits });

const peakKey = (key: string): string[] => ['journal', 'peak', key];

/** A saved summit, or a peak that could be saved. */
export async function findPeak(key: string): Promise<Peak | null> {
  const saved = await getSummit(key);
  const osmId = osmIdInKey(key);
  if (saved || osmId === null) return saved;
  const cached = await readPeakById(Number(osmId));
  if (cached.length > 0) return peaksWithSavedState(cached, await listSavedSummits())[0]!;
  // Just unfavourited, with its area no longer cached: the screen's copy is the last one.
  const onScreen = [
    queryClient.getQueryData<Peak | null>(peakKey(key)),
    ...useMapSession.getState().cards.map((card) => (card.kind === 'peak' ? card.peak : null)),
  ].find((peak) => peak?.key === key);
  return onScreen ? unsaved(onScreen) : null;
}

export const usePeak = (key: string): UseQueryResult<Peak | null> =>
  useQuery({ queryKey: peakKey(key), queryFn: () => findPeak(key), staleTime: 0 });

export const useToggleFavourite = (peak: Peak): Action<void> =>
  useAction('The favourite was not saved', async () => {
    tick();
    await setFavourite(peak, !peak.isFavourite);
    await reread('journal');
  });

export function useSaveManualSummit(
  stored: Peak | null,
  onSaved: (key: string) => void,
): Action<SummitValues> {
  const [id] = useState(() => stored?.summitId ?? randomUUID());
  return useAction('The summit was not saved', async (values) => {
    await upsertManualSummit(id, values);
    void reread('journal');
    showToast('Summit saved');
    onSaved(id);
  });
}

export const useDeleteSummit = (peak: Peak, onDeleted: () => void): Action<void> =>
  useAction('The summit was not deleted', async () => {
    const isSure = await ask({
      title: `Delete ${peak.name}?`,
      message:
        peak.ascentCount > 0
          ? `This also deletes its ${formatCount(peak.ascentCount, 'ascent')}, with notes and photos. It cannot be undone.`
          : 'It will be removed from your journal.',
      confirm: 'Delete',
      destructive: true,
    });
    if (!isSure || peak.summitId === null) return;
    await deletePhotoFiles(await deleteSummit(peak.summitId));
    closeCards();
    if (useWalkingDay.getState().followed?.subject.key === peak.key) await closeWalk();
    showToast('Summit deleted');
    onDeleted();
    await reread('journal');
  });

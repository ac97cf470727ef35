import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Day } from '@/domain/quantities/day';
import type { Peak } from '@/domain/peaks/peaks';
import type { Ascent, Photo, WholeAscent } from '@/domain/journal/records';
import { ask } from '@/lib/device/ask';
import { deleteAscent, getAscent, hasOtherAscentOn, listAscents } from '@/lib/journal/ascents';
import { getSummit } from '@/lib/journal/summits';
import { unlinkWorkout } from '@/lib/journal/workouts';
import { photoUri } from '@/lib/photos/files';
import { deletePhotoFiles } from '@/lib/photos/store';
import { showToast } from '@/store/toast';
import { reread } from '../query-client';
import { useAction, type Action } from '../use-action';

export interface AscentOfSummit {
  ascent: WholeAscent;
  summit: Peak;
}

export async function findAscent(id: string): Promise<AscentOfSummit | null> {
  const ascent = await getAscent(id);
  const summit = ascent && (await getSummit(ascent.summitId));
  return ascent && summit && { ascent, summit };
}

export const useAscent = (id: string): UseQueryResult<AscentOfSummit | null> =>
  useQuery({ queryKey: ['journal', 'ascent', id], queryFn: () => findAscent(id) });

export const useAscentsOf = ({ summitId }: Peak): UseQueryResult<Ascent[]> =>
  useQuery({
    queryKey: ['journal', 'ascents', summitId],
    queryFn: () => (summitId === null ? [] : listAscents(summitId)),
  });

export const useHasOtherAscentOn = (date: Day, ascentId: string): boolean =>
  useQuery({
    queryKey: ['journal', 'same-day', date, ascentId],
    queryFn: () => hasOtherAscentOn(date, ascentId),
  }).data ?? false;

export const usePhotoUri = ({ fileUri }: Photo): UseQueryResult<string> =>
  useQuery({ queryKey: ['photo', fileUri], queryFn: () => photoUri(fileUri) });

export const useDeleteAscent = (ascent: Ascent, onDeleted: () => void): Action<void> =>
  useAction('The ascent was not deleted', async () => {
    const isSure = await ask({
      title: 'Delete this ascent?',
      message: 'Its notes and photos go with it. It cannot be undone.',
      confirm: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await deletePhotoFiles(await deleteAscent(ascent));
    showToast('Ascent deleted');
    onDeleted();
    await reread('journal');
  });

export const useUnlinkWorkout = (ascent: Ascent): Action<void> =>
  useAction('The workout was not unlinked', async () => {
    const isSure = await ask({
      title: 'Unlink this workout?',
      message:
        'Its route and heart rate are removed from the journal. The health store keeps them.',
      confirm: 'Unlink',
      destructive: true,
    });
    if (!isSure) return;
    await unlinkWorkout(ascent.id);
    await reread('journal');
  });

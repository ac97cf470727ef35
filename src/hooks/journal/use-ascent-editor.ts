import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import {
  checkDraft,
  draftsDiffer,
  startDraft,
  type AscentDraft,
} from '@/domain/journal/ascent-form';
import { dayOf, type Day } from '@/domain/quantities/day';
import type { WorkoutSnapshot } from '@/domain/journal/records';
import { isAroundDay } from '@/domain/journal/workout';
import { formatDay } from '@/domain/quantities/format';
import { ask } from '@/lib/device/ask';
import { upsertAscent } from '@/lib/journal/ascents';
import { forgetDraft, loadDraft, storeDraft } from '@/lib/journal/draft';
import { deletePhotoFiles } from '@/lib/photos/store';
import { useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';
import { reread } from '../query-client';
import { useAction, type Action } from '../use-action';
import { findAscent } from './use-ascents';
import { useDraftPhotos, type DraftPhotos } from './use-draft-photos';
import { useLeaveGuard } from './use-leave-guard';
import { findPeak } from './use-summits';

export type EditorParams = { summit?: string; ascent?: string };

export interface OpenedDraft {
  draft: AscentDraft;
  /** It was left unsaved when the app last ended. */
  isRestored: boolean;
}

async function openDraft(params: EditorParams, newId: string): Promise<OpenedDraft | null> {
  const restored = await loadDraft();
  if (restored) return { draft: restored, isRestored: true };
  const { units } = useSettings.getState();
  if (params.ascent) {
    const found = await findAscent(params.ascent);
    return found && { draft: startDraft(found.ascent, found.summit, units), isRestored: false };
  }
  const summit = params.summit ? await findPeak(params.summit) : null;
  const today = { id: newId, date: dayOf(Date.now()) };
  return { draft: startDraft(today, summit, units), isRestored: false };
}

export function useOpenedDraft(params: EditorParams): UseQueryResult<OpenedDraft | null> {
  const [newId] = useState(randomUUID);
  return useQuery({
    queryKey: ['draft', newId],
    queryFn: () => openDraft(params, newId),
    gcTime: 0,
  });
}

/** The workout to save: one from another time than the ascent stays only if that is meant. */
async function workoutToKeep(
  workout: WorkoutSnapshot | null,
  date: Day,
): Promise<WorkoutSnapshot | null> {
  if (!workout || isAroundDay(workout, date)) return workout;
  const wantsUnlinking = await ask({
    title: 'Unlink the workout?',
    message: `It was recorded on ${formatDay(dayOf(workout.start))}, and this ascent is dated ${formatDay(date)}.`,
    confirm: 'Unlink',
    cancel: 'Keep linked',
  });
  return wantsUnlinking ? null : workout;
}

export type AscentErrors = Extract<ReturnType<typeof checkDraft>, { errors: unknown }>['errors'];

export interface AscentEditing {
  draft: AscentDraft;
  change: (update: (draft: AscentDraft) => AscentDraft) => void;
  errors: AscentErrors;
  photos: DraftPhotos;
  save: Action<void>;
}

export function useAscentEditor(
  opened: OpenedDraft,
  onInvalid: (errors: AscentErrors) => void,
): AscentEditing {
  const [draft, change] = useState(opened.draft);
  // Messages wait for the first Save, and then follow the typing.
  const [savingDay, setSavingDay] = useState<Day | null>(null);
  const shown = savingDay === null ? null : checkDraft(draft, savingDay);
  const photos = useDraftPhotos(draft, (update) =>
    change((last) => ({ ...last, photos: update(last.photos) })),
  );
  const isChanged = opened.isRestored || photos.isBusy || draftsDiffer(draft, opened.draft);

  const isClosed = useRef(false);
  useEffect(() => {
    // This copy is only a safety net; a full disk is reported when the ascent is saved.
    if (!isClosed.current) (isChanged ? storeDraft(draft) : forgetDraft()).catch(() => undefined);
  }, [draft, isChanged]);

  async function close(): Promise<void> {
    isClosed.current = true;
    await forgetDraft().catch(() => undefined);
    await photos.tidyUp();
  }
  const leaveFor = useLeaveGuard(isChanged, close);

  const save = useAction('The ascent was not saved', async () => {
    const today = dayOf(Date.now());
    const checked = checkDraft(draft, today);
    setSavingDay(today);
    if ('errors' in checked) return onInvalid(checked.errors);
    const workout = await workoutToKeep(draft.workout, checked.values.date);
    const dropped = await upsertAscent({
      ...checked.values,
      id: draft.ascentId,
      photos: draft.photos,
      workout,
    });
    await Promise.all([deletePhotoFiles(dropped), close()]);
    void reread('journal');
    showToast('Ascent saved');
    leaveFor(checked.values.summit.key);
  });

  return {
    draft,
    change,
    errors: shown && 'errors' in shown ? shown.errors : {},
    photos,
    save,
  };
}

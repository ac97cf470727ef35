import { create } from 'zustand';
import { isGood } from '@/domain/map/fix';
import { advance, progressFrom, type Progress } from '@/domain/walks/progress';
import { keyOfWalk } from '@/domain/walks/walk';
import { tick } from '@/lib/device/haptics';
import { changeDay, useWalkingDay } from './followed-walk';
import { useMapSession } from './map-session';

// Each time, the whole walk is written again.
const STORE_EVERY_M = 500;

/** Where the hiker is on the followed walk. It reads nothing but the fixes and that walk. */
export const useWalkProgress = create<Progress>(() => progressFrom(null));

function takeFix(): void {
  const { fix } = useMapSession.getState();
  const { followed, resume } = useWalkingDay.getState();
  if (!followed || !isGood(fix, Date.now())) return;
  const before = useWalkProgress.getState();
  const progress = advance(before, followed, fix);
  const { atM, off, isReturning } = progress;
  useWalkProgress.setState(progress);
  if (atM === null) return;
  if (off && !before.off) tick();
  if (isReturning !== resume?.isReturning || Math.abs(atM - resume.atM) > STORE_EVERY_M) {
    changeDay(() => ({ resume: { atM, isReturning }, activeAt: Date.now() })).catch(
      () => undefined,
    );
  }
}

useMapSession.subscribe(({ fix }, before) => fix !== before.fix && takeFix());

useWalkingDay.subscribe(({ followed, resume }, before) => {
  if ((followed && keyOfWalk(followed)) === (before.followed && keyOfWalk(before.followed))) return;
  useWalkProgress.setState(progressFrom(resume));
  takeFix();
});

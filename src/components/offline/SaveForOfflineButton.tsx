import type { ReactNode } from 'react';
import { holdsRange, type CellRange } from '@/domain/geo/grid';
import { offlineCoverOf } from '@/domain/offline/saved-area';
import { useDownloads } from '@/hooks/offline/download';
import { canSaveAreas, useProposeArea } from '@/hooks/offline/use-area-actions';
import {
  useAreaNeedingAttention,
  useRangeInSight,
  useSavedAreas,
} from '@/hooks/offline/use-saved-areas';
import { Button } from '../ui/Button';

/** Offers the search box, which is null when the view is too wide for one. */
export function SaveForOfflineButton({ box }: { box: CellRange | null }): ReactNode {
  const inSight = useRangeInSight();
  const { states } = useSavedAreas();
  const toMind = useAreaNeedingAttention();
  const proposal = useDownloads((state) => state.proposal);
  const isRunning = useDownloads(({ running }) => running !== null);
  const offer = useProposeArea();
  if (!box || !canSaveAreas() || isRunning || !states) return null;
  if (offlineCoverOf(inSight, states) === 'whole') return null;
  // A hiker who moves on without answering can propose another area.
  if (proposal && holdsRange(box, proposal.range)) return null;
  // Inside an unfinished area, that one needs finishing, and its reminder offers it.
  if (toMind && holdsRange(toMind.area.range, inSight)) return null;
  return <Button label="Save for offline" kind="plain" onPress={() => offer.run(box)} />;
}

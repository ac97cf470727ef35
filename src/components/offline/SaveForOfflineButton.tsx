import type { ReactNode } from 'react';
import { holdsRange, type CellRange } from '@/domain/geo/grid';
import { areasToMind } from '@/domain/offline/saved-area';
import { useDownloads } from '@/hooks/offline/download';
import { canSaveAreas, showArea, useProposeArea } from '@/hooks/offline/use-area-actions';
import { useOfflineCover, useSavedAreas } from '@/hooks/offline/use-saved-areas';
import { Button } from '../ui/Button';

/** In the sheet's head, in sight at every height: offers the search box, or leads to its area. */
export function SaveForOfflineButton({ box }: { box: CellRange | null }): ReactNode {
  const { states, now } = useSavedAreas();
  // A hiker who moves on without answering can propose other ground.
  const isProposing = useDownloads(
    ({ proposal }) => !!proposal && (!box || holdsRange(box, proposal.range)),
  );
  const runningId = useDownloads(({ running }) => running?.areaId);
  const isReady = useOfflineCover(box) === 'ready';
  const offer = useProposeArea();
  if (!canSaveAreas() || !states || isProposing) return null;

  const running = states.find(({ area }) => area.id === runningId);
  // Ground inside an unfinished area needs that one finished, not a second area.
  const around =
    box && areasToMind(box, states, now).find(({ area }) => holdsRange(area.range, box));
  const state = running ?? around;
  if (state) {
    const label = running ? 'Saving…' : state.isReady ? 'Map expires soon' : 'Finish saving';
    return <Button label={label} kind="plain" onPress={() => showArea(state.area)} />;
  }
  if (!box || isReady) return null;
  return <Button label="Save for offline" kind="plain" onPress={() => offer.run(box)} />;
}

import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { boxOf, type CellRange } from '@/domain/geo/grid';
import type { SavedArea } from '@/domain/offline/saved-area';
import { titleOfArea } from '@/domain/offline/words';
import { ask } from '@/lib/device/ask';
import type { DownloadOptions } from '@/lib/offline-maps/download';
import { mapStore } from '@/lib/offline-maps/map-store';
import { propose, type Proposal } from '@/lib/offline-maps/proposal';
import { dispatch, showBox, useMapSession } from '@/store/map-session';
import { useAction, type Action } from '../use-action';
import { eraseSavedArea, startDownload, useDownloads } from './download';

const NOT_SAVED = 'The area was not saved';

export const canSaveAreas = (): boolean => mapStore.isAvailable();

export const useProposeArea = (): Action<CellRange> =>
  useAction(NOT_SAVED, async (range) => {
    const cameFrom = useMapSession.getState().view;
    const proposal = { ...(await propose(range)), cameFrom };
    useDownloads.setState({ proposal, shownId: null });
    showBox(boxOf(range));
  });

/** The map goes back to the view whose search box was proposed. */
export function closeProposal(): void {
  const { proposal } = useDownloads.getState();
  useDownloads.setState({ proposal: null });
  if (proposal) dispatch({ type: 'returned', to: proposal.cameFrom });
}

export const useAcceptProposal = (): Action<Proposal> =>
  useAction(NOT_SAVED, async ({ range, name }) => {
    startDownload({ id: randomUUID(), name, range, map: null, nextMap: null, halvings: 0 });
    closeProposal();
  });

export const useDownloadAgain = (area: SavedArea): Action<DownloadOptions> =>
  useAction(NOT_SAVED, async (options) => {
    const { warnings } = await propose(area.range);
    const question = { title: 'Download now?', message: warnings.join(' '), confirm: 'Download' };
    if (warnings.length === 0 || (await ask(question))) startDownload(area, options);
  });

export const useDeleteArea = (area: Pick<SavedArea, 'id' | 'name'>): Action<void> =>
  useAction('The area was not deleted', async () => {
    const isSure = await ask({
      title: `Delete ${titleOfArea(area)}?`,
      message: 'Its map will need signal again. Its peaks and paths stay with the searched areas.',
      confirm: 'Delete',
      destructive: true,
    });
    if (isSure) await eraseSavedArea(area.id);
  });

export const openArea = ({ id }: SavedArea): void =>
  useDownloads.setState({ proposal: null, shownId: id });

export function showArea(area: SavedArea): void {
  openArea(area);
  router.navigate('/');
  showBox(boxOf(area.range));
}

export const dismissArea = ({ id }: SavedArea): void =>
  useDownloads.setState((state) => ({ shownId: null, dismissedIds: [...state.dismissedIds, id] }));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { holdsRange, type CellRange } from '@/domain/geo/grid';
import { areasToMind } from '@/domain/offline/saved-area';
import { formatRoughBytes } from '@/domain/offline/words';
import { useDownloads } from '@/hooks/offline/download';
import {
  canSaveAreas,
  putAway,
  useAcceptProposal,
  useProposeArea,
} from '@/hooks/offline/use-area-actions';
import { useOfflineCover, useSavedAreas } from '@/hooks/offline/use-saved-areas';
import type { Proposal } from '@/lib/offline-maps/proposal';
import { Button, IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';
import { AreaHeading } from './AreaHeading';
import { CheckFailure } from './CheckFailure';
import { Remark } from './Remark';
import { SavedAreaEntry } from './SavedAreaEntry';

function Confirmation({ proposal }: { proposal: Proposal }): ReactNode {
  const accept = useAcceptProposal();
  return (
    <Panel>
      <AreaHeading area={proposal} size={formatRoughBytes(proposal.bytes)} />
      <StyledText as="small" tone="muted">
        Keeps the paths, terrain and base map inside the outline.
      </StyledText>
      {proposal.warnings.map((warning) => (
        <Remark key={warning} kind="warning">
          {warning}
        </Remark>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button label="Not now" className="grow" onPress={putAway} />
        <Button
          label="Download"
          kind="primary"
          icon="download"
          className="grow"
          disabled={accept.isRunning}
          onPress={() => accept.run(proposal)}
        />
      </View>
    </Panel>
  );
}

function Offer({ box }: { box: CellRange | null }): ReactNode {
  const { states = [], error, now } = useSavedAreas();
  const shownId = useDownloads((state) => state.shownId);
  const runningId = useDownloads(({ running }) => running?.areaId);
  const isReady = useOfflineCover(box) === 'ready';
  const offer = useProposeArea();
  const toMind = box ? areasToMind(box, states, now) : [];
  const listed = states.filter(
    (state) => [shownId, runningId].includes(state.area.id) || toMind.includes(state),
  );
  // Ground inside an area that is listed here needs that area's button, not a second area.
  const isNew = box && !isReady && !toMind.some(({ area }) => holdsRange(area.range, box));
  return (
    <>
      {error && (
        <Panel>
          <CheckFailure error={error} />
        </Panel>
      )}
      {listed.map((state) => (
        <Panel key={state.area.id}>
          <SavedAreaEntry
            state={state}
            now={now}
            corner={
              state.area.id === shownId ? (
                <IconButton name="Hide the outline" icon="x" onPress={putAway} />
              ) : undefined
            }
          />
        </Panel>
      ))}
      {isNew && !runningId && (
        <Button label="Save for offline" icon="download" onPress={() => offer.run(box)} />
      )}
    </>
  );
}

/** `box` is the search box, or null when the view is too wide for one. */
export function SaveForOffline({ box }: { box: CellRange | null }): ReactNode {
  const proposal = useDownloads((state) => state.proposal);
  if (!canSaveAreas()) return null;
  return (
    <View className="gap-2">
      {proposal ? <Confirmation proposal={proposal} /> : <Offer box={box} />}
    </View>
  );
}

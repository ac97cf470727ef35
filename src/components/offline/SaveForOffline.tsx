import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CellRange } from '@/domain/geo/grid';
import { areasToMind } from '@/domain/offline/saved-area';
import { formatRoughBytes } from '@/domain/offline/words';
import { useDownloads } from '@/hooks/offline/download';
import { closeProposal, hideOutline, useAcceptProposal } from '@/hooks/offline/use-area-actions';
import { useSavedAreas } from '@/hooks/offline/use-saved-areas';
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
    <Panel className="mb-2">
      <View className="gap-1">
        <AreaHeading area={proposal} size={formatRoughBytes(proposal.bytes)} />
        {/* Warnings take its room, so that the buttons stay in sight under the outline. */}
        {proposal.warnings.length === 0 && (
          <StyledText as="small" tone="muted">
            Every path, the terrain and the base map.
            {proposal.name === null && ' Its highest peak will give it a name.'}
          </StyledText>
        )}
        {proposal.warnings.map((warning) => (
          <Remark key={warning} kind="warning">
            {warning}
          </Remark>
        ))}
        <View className="mt-1 flex-row flex-wrap gap-2">
          <Button label="Not now" className="grow" onPress={closeProposal} />
          <Button
            label="Download"
            kind="primary"
            icon="download"
            className="grow"
            disabled={accept.isRunning}
            onPress={() => accept.run(proposal)}
          />
        </View>
      </View>
    </Panel>
  );
}

function AreasHere({ box }: { box: CellRange | null }): ReactNode {
  const { states = [], error, now } = useSavedAreas();
  const shownId = useDownloads((state) => state.shownId);
  const runningId = useDownloads(({ running }) => running?.areaId);
  const toMind = box ? areasToMind(box, states, now) : [];
  if (error) {
    return (
      <Panel className="mb-2">
        <CheckFailure error={error} />
      </Panel>
    );
  }
  const hide = <IconButton name="Hide the outline" icon="x" onPress={hideOutline} />;
  return states
    .filter((state) => [shownId, runningId].includes(state.area.id) || toMind.includes(state))
    .map((state) => (
      <Panel key={state.area.id} className="mb-2">
        <SavedAreaEntry state={state} now={now} corner={state.area.id === shownId && hide} />
      </Panel>
    ));
}

/** Tops the list. `box` is the search box, or null when the view is too wide for one. */
export function SaveForOffline({ box }: { box: CellRange | null }): ReactNode {
  const proposal = useDownloads((state) => state.proposal);
  return proposal ? <Confirmation proposal={proposal} /> : <AreasHere box={box} />;
}

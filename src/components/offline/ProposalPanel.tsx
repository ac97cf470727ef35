import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatRoughBytes } from '@/domain/offline/words';
import { closeProposal, useAcceptProposal } from '@/hooks/offline/use-area-actions';
import type { Proposal } from '@/lib/offline-maps/proposal';
import { Button } from '../ui/Button';
import { StyledText } from '../ui/StyledText';
import { AreaHeading } from './AreaHeading';
import { Remark } from './Remark';

export function ProposalPanel({ proposal }: { proposal: Proposal }): ReactNode {
  const { name, range, bytes, replaces, warnings } = proposal;
  const accept = useAcceptProposal();
  return (
    <View className="gap-1">
      <AreaHeading area={{ name: name ?? 'This area', range }} size={formatRoughBytes(bytes)} />
      {/* Warnings take its room, so that the buttons stay in sight under the outline. */}
      {warnings.length === 0 && (
        <StyledText as="small" tone="muted">
          Every path, the terrain and the base map.
        </StyledText>
      )}
      {replaces.length > 0 && (
        <StyledText as="small" tone="muted" numberOfLines={2}>
          Includes and replaces {replaces.join(', ')}.
        </StyledText>
      )}
      {warnings.map((warning) => (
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
          onPress={() => accept.run(proposal)}
        />
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { canSaveAreas } from '@/hooks/offline/use-area-actions';
import { useSavedAreas } from '@/hooks/offline/use-saved-areas';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';
import { CheckFailure } from './CheckFailure';
import { SavedAreaEntry } from './SavedAreaEntry';

export function SavedAreasPanel(): ReactNode {
  const { states, error, now } = useSavedAreas();
  if (!canSaveAreas()) return null;
  return (
    <Panel>
      <StyledText as="heading">Saved areas</StyledText>
      {error && <CheckFailure error={error} />}
      {states?.length === 0 && (
        <StyledText as="small" tone="muted">
          None yet. On the map, choose “Save for offline” to keep terrain, base map and every path
          for where there is no signal.
        </StyledText>
      )}
      {!!states?.length && (
        <View className="gap-6">
          {states.map((state) => (
            <SavedAreaEntry key={state.area.id} state={state} now={now} />
          ))}
        </View>
      )}
    </Panel>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { recheckSavedAreas } from '@/hooks/offline/upkeep';
import { canSaveAreas, useDeleteArea } from '@/hooks/offline/use-area-actions';
import { useSavedAreas } from '@/hooks/offline/use-saved-areas';
import { CAUSES } from '@/lib/offline-maps/failure';
import { explain } from '@/lib/problems';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';
import { Remark } from './Remark';
import { SavedAreaEntry } from './SavedAreaEntry';

function DamagedArea({ id }: { id: string }): ReactNode {
  const remove = useDeleteArea({ id, name: 'the damaged area' });
  return (
    <>
      <Remark kind="failure">{CAUSES.damaged}</Remark>
      <Button label="Delete damaged area" kind="danger" onPress={() => remove.run()} />
    </>
  );
}

export function SavedAreasPanel(): ReactNode {
  const { states, damagedIds, error, now, isClockWrong } = useSavedAreas();
  if (!canSaveAreas()) return null;
  return (
    <Panel>
      <StyledText as="heading">Saved areas</StyledText>
      {error && (
        <>
          <Remark kind="failure">{`The saved areas could not be checked. ${explain(error)}`}</Remark>
          <Button label="Check again" onPress={recheckSavedAreas} />
        </>
      )}
      {damagedIds.map((id) => (
        <DamagedArea key={id} id={id} />
      ))}
      {isClockWrong && !!states?.length && (
        <Remark kind="warning">
          This phone’s date seems wrong. These dates are the map server’s.
        </Remark>
      )}
      {states?.length === 0 && damagedIds.length === 0 && (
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

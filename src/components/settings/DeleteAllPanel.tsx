import { useState, type ReactNode } from 'react';
import { useDeleteAllData } from '@/hooks/app/use-storage';
import { Button } from '../ui/Button';
import { CancelButton } from '../ui/CancelButton';
import { Field } from '../ui/Field';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';

export function DeleteAllPanel(): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const [typed, setTyped] = useState('');
  const deleteAll = useDeleteAllData(() => setAsking(false));
  const begin = (): void => {
    setTyped('');
    setAsking(true);
  };
  return (
    <Panel>
      <StyledText as="heading">Start afresh</StyledText>
      <StyledText as="small" tone="muted">
        Removes every summit, ascent, photo, searched area, offline map and setting. Backups that
        you saved stay where you put them.
      </StyledText>
      {isAsking ? (
        <>
          <Field
            label="Type DELETE to confirm"
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus
          />
          <Button
            label="Delete all data"
            kind="danger"
            disabled={typed.trim().toUpperCase() !== 'DELETE' || deleteAll.isRunning}
            onPress={() => deleteAll.run()}
          />
          <CancelButton onPress={() => setAsking(false)} />
        </>
      ) : (
        <Button label="Delete all data" kind="danger" icon="trash-2" onPress={begin} />
      )}
    </Panel>
  );
}

import { useState, type ReactNode } from 'react';
import { useDeleteAllData } from '@/hooks/use-storage';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';

export function DeleteAllPanel(): ReactNode {
  const [step, setStep] = useState<'closed' | 'asking' | 'done'>('closed');
  const [typed, setTyped] = useState('');
  const deleteAll = useDeleteAllData(() => setStep('done'));
  const begin = (): void => {
    setTyped('');
    setStep('asking');
  };
  return (
    <Panel>
      <StyledText as="heading">Start afresh</StyledText>
      <StyledText as="small" tone="muted">
        Removes every summit, ascent, photo, searched area and setting. There is no copy to restore.
      </StyledText>
      {step === 'asking' ? (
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
          <Button label="Cancel" onPress={() => setStep('closed')} />
        </>
      ) : (
        <Button label="Delete all data" kind="danger" icon="trash-2" onPress={begin} />
      )}
      {step === 'done' && <StyledText role="alert">All data was deleted.</StyledText>}
    </Panel>
  );
}

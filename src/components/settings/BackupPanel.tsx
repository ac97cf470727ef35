import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { dayOf } from '@/domain/quantities/day';
import { formatAge, formatDay } from '@/domain/quantities/format';
import {
  cancelBackupWork,
  forgetBackupOutcome,
  restoreFromFile,
  saveToFile,
  useBackupWork,
} from '@/hooks/use-backup';
import { useNow } from '@/hooks/use-clock';
import { useSettings } from '@/store/settings';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { StyledText } from '../ui/StyledText';

function LastBackup(): ReactNode {
  const at = useSettings(({ lastBackupAt }) => lastBackupAt);
  const now = useNow();
  return (
    <StyledText>
      {at === null
        ? 'No backup has been saved from this device.'
        : `Last backup: ${formatDay(dayOf(at))} (${formatAge(at, now)})`}
    </StyledText>
  );
}

export function BackupPanel(): ReactNode {
  const { running, percent, outcome } = useBackupWork();
  useFocusEffect(useCallback(() => forgetBackupOutcome, []));
  return (
    <Panel>
      <StyledText as="heading">Backup</StyledText>
      <LastBackup />
      <StyledText as="small" tone="muted">
        One zip file with your summits, ascents, workouts and photos, saved where you choose. The
        app sends it nowhere. It is not encrypted, so whoever has it can read it. Restoring adds to
        this journal, and deletes nothing.
      </StyledText>
      {running ? (
        // The bar takes the first button's place, where a double tap's second half lands.
        <>
          <View className="min-h-11 justify-center gap-2">
            <StyledText as="small">
              {`${running.title}…${percent === null ? '' : ` ${percent} %`} Keep the app open.`}
            </StyledText>
            <ProgressBar
              name={running.title}
              share={percent === null ? undefined : percent / 100}
            />
          </View>
          <Button label="Cancel" onPress={cancelBackupWork} />
        </>
      ) : (
        <>
          <Button
            label="Save backup"
            kind="primary"
            icon="download"
            onPress={() => void saveToFile()}
          />
          <Button label="Restore backup" icon="upload" onPress={() => void restoreFromFile()} />
        </>
      )}
      {outcome && <StyledText role="alert">{outcome}</StyledText>}
    </Panel>
  );
}

import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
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
import { CancelButton } from '../ui/CancelButton';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Reveal } from '../ui/Reveal';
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

const LINES_AT_ONCE = 20;

function Outcome({ lines }: { lines: string[] }): ReactNode {
  const [shown, setShown] = useState(LINES_AT_ONCE);
  return (
    <Reveal on={useIsFocused()}>
      <View role="alert" className="gap-2">
        {lines.slice(0, shown).map((line, i) => (
          <StyledText key={i} as={i === 0 ? 'strong' : 'small'}>
            {line}
          </StyledText>
        ))}
        {lines.length > shown && (
          <Button label="Show more" onPress={() => setShown(shown + LINES_AT_ONCE)} />
        )}
      </View>
    </Reveal>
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
        app sends it nowhere. It is not encrypted, so whoever has it can read it.
      </StyledText>
      <StyledText as="small" tone="muted">
        Restoring adds what is missing here, and deletes nothing. Where notes differ, both are kept.
        Where other values differ, this device’s stay, and you are told the backup’s.
      </StyledText>
      {running ? (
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
          <CancelButton onPress={cancelBackupWork} />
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
      {outcome && <Outcome lines={outcome} />}
    </Panel>
  );
}

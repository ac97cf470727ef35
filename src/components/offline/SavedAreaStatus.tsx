import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AreaState } from '@/domain/offline/saved-area';
import { describeNeed, nextStepOf, titleOfArea } from '@/domain/offline/words';
import { stopDownload, useDownloads } from '@/hooks/offline/download';
import { dismissArea, openArea, useDownloadAgain } from '@/hooks/offline/use-area-actions';
import { useAreaNeedingAttention, useSavedAreas } from '@/hooks/offline/use-saved-areas';
import { Button, IconButton, Touchable } from '../ui/Button';
import { CancelButton } from '../ui/CancelButton';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';
import { DownloadProgress } from './DownloadProgress';
import { ProposalPanel } from './ProposalPanel';
import { SavedAreaEntry } from './SavedAreaEntry';

const LINE = 'mx-3 mb-1 flex-row items-center gap-2 rounded-button bg-quiet pl-2';

function Warning({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  return (
    <Touchable name={text} className="flex-1 flex-row items-center gap-2" onPress={onPress}>
      <Icon name="alert-triangle" tone="accent" size={16} />
      <StyledText as="label" className="flex-1" numberOfLines={1}>
        {text}
      </StyledText>
    </Touchable>
  );
}

function Reminder({ state, now }: { state: AreaState; now: number }): ReactNode {
  const again = useDownloadAgain(state.area);
  const text = `${describeNeed(state, now)}: ${titleOfArea(state.area)}`;
  return (
    <View role="alert" className={LINE}>
      <Warning text={text} onPress={() => openArea(state.area)} />
      <Button
        label={nextStepOf(state, now)}
        kind="plain"
        onPress={() => again.run({ isUpdate: state.isReady })}
      />
    </View>
  );
}

/** Heads the map's sheet. It speaks of one area at most, in one line until the hiker asks for more. */
export function SavedAreaStatus(): ReactNode {
  const { states, damagedIds, error, now } = useSavedAreas();
  const { proposal, shownId, running } = useDownloads();
  const toMind = useAreaNeedingAttention();
  const shown = states?.find(({ area }) => area.id === shownId);
  const close = shown && (
    <IconButton name="Dismiss" icon="x" onPress={() => dismissArea(shown.area)} />
  );
  const opened = proposal ? (
    <ProposalPanel proposal={proposal} />
  ) : (
    shown && <SavedAreaEntry state={shown} now={now} corner={close} />
  );
  if (opened) return <Panel className="mx-3 mb-2">{opened}</Panel>;
  if (running) {
    return (
      <View className={LINE}>
        <View className="flex-1">
          <DownloadProgress />
        </View>
        <CancelButton kind="plain" onPress={stopDownload} />
      </View>
    );
  }
  if (toMind) return <Reminder state={toMind} now={now} />;
  if (!error && damagedIds.length === 0) return null;
  return (
    <View role="alert" className={LINE}>
      <Warning
        text="A saved area could not be checked"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

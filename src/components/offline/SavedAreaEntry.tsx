import type { ReactNode } from 'react';
import { View } from 'react-native';
import { expiresSoon, type AreaState } from '@/domain/offline/saved-area';
import {
  describeDates,
  describeMissing,
  nextStepOf,
  NOTHING_FOUND,
  titleOfArea,
} from '@/domain/offline/words';
import { formatBytes } from '@/domain/quantities/format';
import { stopDownload, useDownloads } from '@/hooks/offline/download';
import { showArea, useDeleteArea, useDownloadAgain } from '@/hooks/offline/use-area-actions';
import { useIsEmpty } from '@/hooks/offline/use-saved-areas';
import { Button } from '../ui/Button';
import { CancelButton } from '../ui/CancelButton';
import { StyledText } from '../ui/StyledText';
import { AreaHeading } from './AreaHeading';
import { DownloadProgress } from './DownloadProgress';
import { Remark } from './Remark';

function Readiness({ state, now }: { state: AreaState; now: number }): ReactNode {
  const { map, range } = state.area;
  const isEmpty = useIsEmpty(range);
  if (!state.isReady || !map) return <Remark kind="warning">{describeMissing(state)}</Remark>;
  return (
    <>
      <Remark kind="good">Ready offline</Remark>
      {isEmpty && <Remark kind="warning">{NOTHING_FOUND}</Remark>}
      {expiresSoon(map, now) ? (
        <Remark kind="warning">{`${describeDates(map)} Renew it before you set out.`}</Remark>
      ) : (
        <StyledText as="small" tone="muted">
          {describeDates(map)}
        </StyledText>
      )}
    </>
  );
}

interface SavedAreaEntryProps {
  state: AreaState;
  now: number;
  /** Takes the place of "Show". */
  corner?: ReactNode;
}

export function SavedAreaEntry({ state, now, corner }: SavedAreaEntryProps): ReactNode {
  const { area, isReady, bytes } = state;
  const runningId = useDownloads(({ running }) => running?.areaId);
  const failure = useDownloads(({ failure }) => (failure?.areaId === area.id ? failure : null));
  const again = useDownloadAgain(area);
  const remove = useDeleteArea(area);
  const isRunning = runningId === area.id;
  return (
    <View role="group" aria-label={`Saved area ${titleOfArea(area)}`} className="gap-2">
      <AreaHeading area={area} size={bytes > 0 && !isRunning ? formatBytes(bytes) : null}>
        {corner || <Button label="Show" kind="plain" icon="map" onPress={() => showArea(area)} />}
      </AreaHeading>
      {isRunning ? (
        <>
          <DownloadProgress />
          <CancelButton label="Cancel download" className="mt-1" onPress={stopDownload} />
        </>
      ) : (
        <>
          <Readiness state={state} now={now} />
          {failure && <Remark kind="failure">{failure.cause}</Remark>}
          {!!failure?.doubtedPieces.length && (
            <Button
              label="Load it anyway"
              onPress={() => again.run({ acceptedPieces: failure.doubtedPieces })}
            />
          )}
          <View className="mt-1 flex-row flex-wrap gap-2">
            <Button
              label={nextStepOf(state, now)}
              kind={isReady ? 'outline' : 'primary'}
              className="grow"
              disabled={runningId !== undefined || again.isRunning}
              onPress={() => again.run({ isUpdate: isReady })}
            />
            <Button label="Delete" kind="danger" className="grow" onPress={() => remove.run()} />
          </View>
        </>
      )}
    </View>
  );
}

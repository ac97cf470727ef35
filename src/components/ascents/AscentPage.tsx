import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { labelledFigures } from '@/domain/journal/comparison';
import { formatDay } from '@/domain/quantities/format';
import {
  useAscent,
  useDeleteAscent,
  useUnlinkWorkout,
  type AscentOfSummit,
} from '@/hooks/journal/use-ascents';
import { useUnits } from '@/hooks/use-units';
import { Button } from '../ui/Button';
import { useDepth } from '../ui/depth';
import { Loaded } from '../ui/Loaded';
import { goBack, Page, Scroll } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { Readings } from '../ui/Readings';
import { StyledText } from '../ui/StyledText';
import { WorkoutFacts, WorkoutRoute } from '../workouts/WorkoutParts';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoViewer } from './PhotoViewer';

function AscentRecord({ ascent, summit }: AscentOfSummit): ReactNode {
  const units = useUnits();
  const remove = useDeleteAscent(ascent, goBack);
  const unlink = useUnlinkWorkout(ascent);
  const [opened, setOpened] = useState<number | null>(null);
  const raised = useDepth('row');
  const openWorkout = (): void => router.navigate(`/workout/${ascent.id}`);
  return (
    <Scroll>
      {ascent.photos.length > 0 && (
        <View className="h-[280px] overflow-hidden rounded-card bg-quiet" style={raised}>
          <PhotoCarousel
            key={ascent.updatedAt + ascent.photos.length}
            photos={ascent.photos}
            onOpen={setOpened}
          />
        </View>
      )}
      <PhotoViewer photos={ascent.photos} first={opened} onClose={() => setOpened(null)} />
      <Panel seed={summit.key}>
        <View>
          <StyledText as="title">{summit.name}</StyledText>
          <StyledText as="figure" tone="muted">
            {formatDay(ascent.date)}
          </StyledText>
        </View>
        <Readings of={labelledFigures(ascent, units)} />
      </Panel>
      {ascent.notes !== '' && (
        <Panel>
          <StyledText as="heading">Notes</StyledText>
          <StyledText selectable>{ascent.notes}</StyledText>
        </Panel>
      )}
      {ascent.workoutId !== null && !ascent.workout && (
        <StyledText>The linked workout is damaged. Restore a backup, or link it again.</StyledText>
      )}
      {ascent.workout && (
        <Panel testID="workout">
          <StyledText as="heading">Linked workout</StyledText>
          <WorkoutRoute workout={ascent.workout} height={180} onTap={openWorkout} />
          <WorkoutFacts workout={ascent.workout} />
          <View className="flex-row flex-wrap gap-2">
            <Button label="View workout" className="grow" onPress={openWorkout} />
            <Button label="Unlink workout" className="grow" onPress={() => unlink.run()} />
          </View>
        </Panel>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Edit ascent"
          icon="edit-2"
          className="grow"
          onPress={() => router.navigate(`/log-ascent?ascent=${ascent.id}`)}
        />
        <Button
          label="Delete ascent"
          kind="danger"
          icon="trash-2"
          className="grow"
          onPress={() => remove.run()}
        />
      </View>
    </Scroll>
  );
}

export function AscentPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page kind="detail" title="Ascent">
      <Loaded query={useAscent(id)} shape="page">
        {(found) => <AscentRecord {...found} />}
      </Loaded>
    </Page>
  );
}

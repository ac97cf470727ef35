import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isDay } from '@/domain/quantities/day';
import type { Size } from '@/domain/map/camera';
import { formatDistance, formatHoursAndMinutes, formatMoment } from '@/domain/quantities/format';
import type { Units } from '@/domain/quantities/units';
import type { WorkoutSummary } from '@/domain/journal/workout';
import type { AscentEditing } from '@/hooks/journal/use-ascent-editor';
import { useIsHealthOn, useLinkWorkout, useWorkoutsAround } from '@/hooks/use-health';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Reveal } from '../ui/Reveal';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';
import { whenMeasured } from '../ui/when-measured';

type WorkoutLinkProps = Pick<AscentEditing, 'draft' | 'change'>;

const figuresOf = (workout: Omit<WorkoutSummary, 'hasRoute'>, units: Units): string =>
  `${formatHoursAndMinutes(workout.durationMin)} · ${formatDistance(workout.distanceM, units)}`;

function WorkoutPicker({ draft, change }: WorkoutLinkProps): ReactNode {
  const link = useLinkWorkout(change);
  return (
    <Loaded query={useWorkoutsAround(draft.text.date, draft.ascentId)} shape="rows">
      {(workouts) => (
        <>
          {workouts.map((workout) => {
            const figures = figuresOf(workout, draft.units);
            const route = workout.hasRoute ? 'Route available' : 'No route';
            return (
              <ListRow
                key={workout.workoutId}
                title={formatMoment(workout.start)}
                spoken={[figures, route, workout.isTaken && 'Linked to another ascent']}
                disabled={workout.isTaken || link.isRunning}
                onPress={() => link.run(workout.workoutId)}
              >
                <StyledText as="smallFigure">{figures}</StyledText>
                <StyledText as="small" tone="muted">
                  {route}
                </StyledText>
                {workout.isTaken && (
                  <StyledText as="label" className="w-full">
                    Linked to another ascent
                  </StyledText>
                )}
              </ListRow>
            );
          })}
          {workouts.length === 0 && (
            <StyledText as="small" tone="muted">
              No hiking or walking workout within a day of this date. If you expected one, check
              that this app may still read your health store.
            </StyledText>
          )}
        </>
      )}
    </Loaded>
  );
}

/** The editor's part for linking a workout. */
export function WorkoutLink({ draft, change }: WorkoutLinkProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const [listSize, setListSize] = useState<Size | null>(null);
  const isHealthOn = useIsHealthOn();
  const { workout } = draft;
  if (!workout && !isHealthOn) return null;
  return (
    <Reveal on={listSize}>
      <FieldFrame label="Workout">
        {workout ? (
          <Panel>
            <StyledText as="strong">{formatMoment(workout.start)}</StyledText>
            <StyledText as="smallFigure">{figuresOf(workout, draft.units)}</StyledText>
            <Button
              label="Unlink workout"
              onPress={() => change((last) => ({ ...last, workout: null }))}
            />
          </Panel>
        ) : (
          <>
            <Button
              label="Link workout"
              icon="activity"
              aria-expanded={isPicking}
              onPress={() => setIsPicking(!isPicking)}
            />
            {isPicking && isDay(draft.text.date) && (
              <View className="gap-2" onLayout={whenMeasured(setListSize)}>
                <WorkoutPicker draft={draft} change={change} />
              </View>
            )}
          </>
        )}
      </FieldFrame>
    </Reveal>
  );
}

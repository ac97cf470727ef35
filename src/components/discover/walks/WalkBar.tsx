import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { DAY_START_KEY } from '@/domain/walks/day';
import { verdictOf } from '@/domain/walks/verdict';
import { goalOf, type Walk } from '@/domain/walks/walk';
import { badgeOf } from '@/domain/walks/words';
import { useCloseWalk, useFollowFromHere, useOpenCardOf } from '@/hooks/walks/use-walk-actions';
import { useDaylight, useWalkStatus } from '@/hooks/walks/use-walk-status';
import { useWalkingDay } from '@/store/followed-walk';
import { Button, IconButton, Touchable } from '../../ui/Button';
import { useDepth } from '../../ui/depth';
import { StyledText } from '../../ui/StyledText';
import { VerdictBadge } from './VerdictBadge';
import { inOneLine } from './WalkRows';

function Bar({ walk }: { walk: Walk }): ReactNode {
  const { subject } = walk;
  const [open, close, fromHere] = [useOpenCardOf(), useCloseWalk(), useFollowFromHere()];
  const verdict = useMemo(() => verdictOf(walk), [walk]);
  const { state, words, ahead } = useWalkStatus(walk);
  const daylight = useDaylight(walk, true);
  const isOff = state === 'off';
  // On the day's first walk, the way back is the walk itself.
  const start = useWalkingDay((day) =>
    subject.key !== DAY_START_KEY && (isOff || walk.startKind === 'here') ? day.start : null,
  );
  const title = subject.kind === 'peak' ? `Way up ${subject.name}` : subject.name;
  return (
    <View testID="walk-bar" className="rounded-card bg-card" style={useDepth('floating')}>
      <Touchable
        name={[title, badgeOf(verdict), ...words, ahead, daylight.words].filter(Boolean).join(', ')}
        className="gap-0.5 px-3 py-2"
        onPress={() => open.run(walk)}
      >
        <View className="min-h-7 flex-row flex-wrap items-center gap-x-2 pr-8">
          <VerdictBadge verdict={verdict} />
          <StyledText
            as="label"
            tone={ahead ? 'accent' : 'ink'}
            numberOfLines={1}
            className={ahead ? 'shrink' : 'min-w-16 flex-1'}
          >
            {ahead ?? subject.name}
          </StyledText>
        </View>
        <StyledText as="strong" tone={isOff ? 'danger' : 'ink'} role={isOff ? 'alert' : undefined}>
          {inOneLine(words)}
        </StyledText>
        <StyledText as="small" tone={daylight.isAfterDark ? 'danger' : 'ink'}>
          {daylight.words}
        </StyledText>
      </Touchable>
      <IconButton
        name="Close this way"
        icon="x"
        className="absolute right-0 top-0"
        onPress={() => close.run()}
      />
      {(isOff || start) && (
        <View className="-mt-2 flex-row flex-wrap justify-between px-1">
          {isOff && (
            <Button
              kind="plain"
              label="New way from here"
              onPress={() => fromHere.run(goalOf(walk))}
            />
          )}
          {start && (
            <Button
              kind="plain"
              label={`Back to ${start.name.toLowerCase()}`}
              onPress={() => fromHere.run(start)}
            />
          )}
        </View>
      )}
    </View>
  );
}

/** Stands for the followed walk while no card is open: where one is on it, and what lies ahead. */
export function WalkBar(): ReactNode {
  const walk = useWalkingDay((day) => day.followed);
  return walk && <Bar walk={walk} />;
}

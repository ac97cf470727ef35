import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { labelledFigures } from '@/domain/journal/comparison';
import { formatDay } from '@/domain/quantities/format';
import type { Ascent } from '@/domain/journal/records';
import { useUnits } from '@/hooks/use-units';
import { Touchable } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { StyledText } from '../ui/StyledText';

// Wide enough for usual figures, so the columns line up; large text wraps.
const COLUMNS = [
  ['Duration', '!min-w-15'],
  ['Distance', '!min-w-17'],
  ['Gain', '!min-w-17'],
  ['Pace', '!min-w-24'],
] as const;

export function ComparisonHead(): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-between gap-x-2 px-3">
      {COLUMNS.map(([title, width]) => (
        <StyledText key={title} as="small" tone="muted" className={width}>
          {title}
        </StyledText>
      ))}
    </View>
  );
}

/** One line of the comparison table, which is also the summit's list of ascents. */
export function ComparisonLine({
  ascent,
  isFastest,
}: {
  ascent: Ascent;
  isFastest: boolean;
}): ReactNode {
  const units = useUnits();
  const date = formatDay(ascent.date);
  const figures = labelledFigures(ascent, units);
  const spoken = figures.map((labelled) => labelled.join(' ')).join(', ');
  return (
    <Touchable
      name={`${date}${isFastest ? ', Fastest' : ''}, ${spoken}`}
      onPress={() => router.navigate(`/ascent/${ascent.id}`)}
      className={`gap-1 rounded-card border-2 bg-card p-2.5 ${isFastest ? 'border-action' : 'border-card'}`}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <StyledText as="strong" className="grow">
          {date}
        </StyledText>
        {isFastest && (
          <StyledText as="label" tone="action">
            Fastest
          </StyledText>
        )}
        <Icon name="chevron-right" tone="muted" size={16} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {COLUMNS.map(([title, width], i) => (
          <StyledText key={title} as="smallFigure" className={width}>
            {figures[i]?.[1]}
          </StyledText>
        ))}
      </View>
    </Touchable>
  );
}

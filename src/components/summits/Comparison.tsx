import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { labelledFigures } from '@/domain/journal/comparison';
import { formatDay } from '@/domain/quantities/format';
import type { Ascent } from '@/domain/journal/records';
import { usePalette } from '@/hooks/use-palette';
import { useUnits } from '@/hooks/use-units';
import { Touchable } from '../ui/Button';
import { useDepth } from '../ui/depth';
import { Icon } from '../ui/Icon';
import { StyledText } from '../ui/StyledText';

// Each holds its longest usual figure, and all four fit a 360 pt screen. Large text wraps.
const COLUMNS = [
  ['Duration', '!min-w-[55px]'],
  ['Distance', '!min-w-[71px]'],
  ['Gain', '!min-w-[71px]'],
  ['Pace', '!min-w-[86px]'],
] as const;

export function ComparisonHead(): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-between gap-x-1 px-[11px]">
      {COLUMNS.map(([title, width]) => (
        <StyledText key={title} as="caption" tone="muted" className={width}>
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
  const { action } = usePalette();
  const raised = useDepth('row');
  const date = formatDay(ascent.date);
  const figures = labelledFigures(ascent, units);
  const spoken = figures.map((labelled) => labelled.join(' ')).join(', ');
  return (
    <Touchable
      name={`${date}${isFastest ? ', Fastest' : ''}, ${spoken}`}
      onPress={() => router.navigate(`/ascent/${ascent.id}`)}
      className="gap-1 rounded-card bg-card p-2.5"
      style={[raised, isFastest && { borderColor: action, boxShadow: `0 0 0 1px ${action}` }]}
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
      <View className="flex-row flex-wrap justify-between gap-x-1">
        {COLUMNS.map(([title, width], i) => (
          <StyledText key={title} as="tableFigure" className={width}>
            {figures[i]?.[1]}
          </StyledText>
        ))}
      </View>
    </Touchable>
  );
}

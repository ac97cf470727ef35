import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatSpan } from '@/domain/quantities/format';
import { HOUR_LIMITS, lengthLimitM, narrowsPeaks, NO_FILTER } from '@/domain/walks/filter';
import { DIFFICULTY_WORDS, GRADE_LIMITS } from '@/domain/walks/verdict';
import { useUnits } from '@/hooks/use-units';
import { changeFilter, useWalkChoices } from '@/store/walk-choices';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Choices';
import { StyledText } from '../../ui/StyledText';

interface LimitProps<T> {
  name: string;
  options: readonly T[];
  value: T | null;
  labelOf: (limit: T) => string;
  explain: (limit: T) => string;
  onChange: (limit: T | null) => void;
}

function Limit<T extends number>(props: LimitProps<T>): ReactNode {
  const { name, options, value, labelOf, explain, onChange } = props;
  return (
    <View
      role="group"
      aria-label={name}
      className="w-full flex-row flex-wrap items-center gap-x-1.5 px-1"
    >
      <StyledText as="small" tone="muted">
        {name}
      </StyledText>
      {options.map((limit) => (
        <Chip
          key={limit}
          label={labelOf(limit)}
          isOn={value === limit}
          onPress={() => onChange(value === limit ? null : limit)}
        />
      ))}
      {value !== null && (
        <StyledText as="caption" tone="muted" className="w-full">
          {explain(value)}
        </StyledText>
      )}
    </View>
  );
}

/** The limits on a list. Trails take only the grade. */
export function WalkFilters({ of }: { of: 'peaks' | 'trails' }): ReactNode {
  const filter = useWalkChoices((choices) => choices.filter);
  const units = useUnits();
  const isOn = narrowsPeaks(filter);
  return (
    <>
      {of === 'peaks' && (
        <Chip
          label="With a path"
          isOn={isOn}
          onPress={() => changeFilter({ ...NO_FILTER, needsPath: !isOn })}
        />
      )}
      <Limit
        name="No harder than"
        options={GRADE_LIMITS}
        value={filter.grade}
        labelOf={(grade) => `T${grade}`}
        explain={(grade) => `${DIFFICULTY_WORDS[`T${grade}`].join(' is ')}.`}
        onChange={(grade) => changeFilter({ grade })}
      />
      {of === 'peaks' && (
        <Limit
          name="There and back in"
          options={HOUR_LIMITS}
          value={filter.hours}
          labelOf={(hours) => `${hours} h`}
          explain={(hours) =>
            `Where heights are not known, this goes by distance: up to ${formatSpan(lengthLimitM(hours), units)}.`
          }
          onChange={(hours) => changeFilter({ hours })}
        />
      )}
    </>
  );
}

/** Under a grade limit: how many are left out because their difficulty is unknown, and the press that lists them. */
export function UnknownDifficulty({
  count,
  noun,
}: {
  count: number;
  noun: 'peak' | 'trail';
}): ReactNode {
  const { grade, showsUnknown } = useWalkChoices((choices) => choices.filter);
  if (grade === null || (count === 0 && !showsUnknown)) return null;
  return (
    <Button
      kind="plain"
      className="self-start"
      label={
        showsUnknown
          ? `Back to those up to T${grade}`
          : `Show ${formatCount(count, noun)} of unknown difficulty`
      }
      onPress={() => changeFilter({ showsUnknown: !showsUnknown })}
    />
  );
}

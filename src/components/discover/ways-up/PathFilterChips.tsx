import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PathFilter } from '@/domain/trails/ways-up/grades';
import { Chip } from '../../ui/Choices';
import { StyledText } from '../../ui/StyledText';

const LIMITS = [1, 2, 3, 4] as const;

interface PathFilterProps {
  /** Null lists every peak. */
  value: PathFilter | null;
  onChange: (value: PathFilter | null) => void;
}

/** Once it is on, the grades follow it on the same line, which leaves the sheet room for rows. */
export const PathFilterChips = ({ value, onChange }: PathFilterProps): ReactNode => (
  <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
    <Chip
      label="With a path"
      isOn={value !== null}
      onPress={() => onChange(value === null ? 'any' : null)}
    />
    {value !== null && (
      <View role="group" aria-label="Up to the grade" className="flex-row items-center gap-x-1">
        <StyledText as="small" tone="muted">
          up to
        </StyledText>
        {LIMITS.map((limit) => (
          <Chip
            key={limit}
            label={`T${limit}`}
            isOn={value === limit}
            onPress={() => onChange(value === limit ? 'any' : limit)}
          />
        ))}
      </View>
    )}
  </View>
);

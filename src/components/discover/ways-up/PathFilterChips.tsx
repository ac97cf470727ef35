import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PathFilter } from '@/domain/trails/ways-up/grades';
import { Chip, Chips } from '../../ui/Choices';

const LIMITS: [PathFilter, string][] = [
  ['any', 'Any grade'],
  [1, 'T1'],
  [2, 'Up to T2'],
  [3, 'Up to T3'],
  [4, 'Up to T4'],
];

interface PathFilterProps {
  /** Null lists every peak. */
  value: PathFilter | null;
  onChange: (value: PathFilter | null) => void;
}

/** Goes in a wrapping row of chips. Once it is on, the grades take a line of their own. */
export const PathFilterChips = ({ value, onChange }: PathFilterProps): ReactNode => (
  <>
    <Chip
      label="With a path"
      isOn={value !== null}
      onPress={() => onChange(value === null ? 'any' : null)}
    />
    {value !== null && (
      <View className="w-full">
        <Chips name="Hardest grade" options={LIMITS} value={value} onChange={onChange} />
      </View>
    )}
  </>
);

import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dayOf, startOfDay } from '@/domain/quantities/day';
import { usePalette } from '@/hooks/use-palette';
import type { DayFieldProps } from './day-field-props';
import { FieldFrame } from './Field';

export function DayField({ label, value, error, onChange }: DayFieldProps): ReactNode {
  return (
    <FieldFrame label={label} error={error}>
      <View className="min-h-11 items-start justify-center">
        <DateTimePicker
          accessibilityLabel={label}
          mode="date"
          display="compact"
          accentColor={usePalette().action}
          value={startOfDay(value)}
          onValueChange={(_, picked) => onChange(dayOf(picked))}
        />
      </View>
    </FieldFrame>
  );
}

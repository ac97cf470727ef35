import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { dayOf, startOfDay } from '@/domain/quantities/day';
import { formatDay } from '@/domain/quantities/format';
import { Touchable } from './Button';
import type { DayFieldProps } from './day-field-props';
import { FieldFrame, INPUT_BOX } from './Field';
import { StyledText } from './StyledText';

export function DayField({ label, value, error, onChange }: DayFieldProps): ReactNode {
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: startOfDay(value),
      onValueChange: (_, picked) => onChange(dayOf(picked)),
    });
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        name={`${label}, ${formatDay(value)}`}
        onPress={open}
        className={`${INPUT_BOX} justify-center ${error ? 'border-danger' : 'border-edge'}`}
      >
        <StyledText as="figure">{formatDay(value)}</StyledText>
      </Touchable>
    </FieldFrame>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tick } from '@/lib/device/haptics';
import { Touchable } from './Button';
import { useDepth } from './depth';
import { StyledText } from './StyledText';

interface ChipProps {
  label: string;
  isOn: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isOn, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  return (
    <Touchable
      name={label}
      role={role}
      aria-checked={isOn}
      className="max-w-full justify-center"
      onPress={() => {
        tick();
        onPress();
      }}
    >
      <View className={`rounded-full px-3 py-1.5 ${isOn ? 'bg-ink' : 'bg-quiet'}`}>
        <StyledText as="label" tone={isOn ? 'ground' : 'ink'} className="text-center">
          {label}
        </StyledText>
      </View>
    </Touchable>
  );
}

interface ChoicesProps<T> {
  name: string;
  options: [value: NoInfer<T>, label: string][];
  value: T;
  onChange: (value: NoInfer<T>) => void;
}

export function Chips<T>({ name, options, value, onChange }: ChoicesProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={name} className="max-w-full flex-row flex-wrap gap-x-2">
      {options.map(([option, label]) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isOn={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

export function Segments<T>({ name, options, value, onChange }: ChoicesProps<T>): ReactNode {
  const raised = useDepth('button');
  return (
    <View role="tablist" aria-label={name} className="flex-row rounded-button bg-quiet">
      {options.map(([option, label]) => (
        <Touchable
          key={String(option)}
          name={label}
          role="tab"
          aria-selected={option === value}
          className="flex-auto p-1"
          onPress={() => {
            tick();
            onChange(option);
          }}
        >
          <View
            className={`grow justify-center rounded-lg border ${option === value ? 'border-edge bg-card' : 'border-transparent bg-transparent'}`}
            style={option === value && raised}
          >
            <StyledText
              as="label"
              tone={option === value ? 'ink' : 'muted'}
              className="text-center"
            >
              {label}
            </StyledText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

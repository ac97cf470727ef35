import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_NAME_LENGTH } from '@/domain/names/names';
import { usePalette } from '@/hooks/use-palette';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { StyledText } from './StyledText';

export const INPUT_BOX = 'min-h-12 rounded-button border bg-card px-3 py-2';

interface Labelled {
  label: string;
  /** The unit or form that the field takes. */
  hint?: string;
  error?: string;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Labelled & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <StyledText as="label">
        {label}
        {hint && <StyledText as="small" tone="muted">{` (${hint})`}</StyledText>}
      </StyledText>
      {children}
      {error && (
        <StyledText as="small" tone="danger" role="alert">
          {error}
        </StyledText>
      )}
    </View>
  );
}

// The decimal keypad has no minus sign or colon. On Android "numbers-and-punctuation" is the full keyboard.
const KEYBOARDS = {
  words: 'default',
  amount: 'decimal-pad',
  signs: 'numbers-and-punctuation',
} as const;

export function Field({
  label,
  hint,
  error,
  takes = 'words',
  ...input
}: Labelled & TextInputProps & { takes?: keyof typeof KEYBOARDS }): ReactNode {
  const font = takes === 'words' ? 'font-words' : 'font-figures';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={hint ? `${label} (${hint})` : label}
        keyboardType={KEYBOARDS[takes]}
        autoCorrect={takes === 'words'}
        autoComplete="off"
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`${INPUT_BOX} ${font} text-[1rem] text-ink ${error ? 'border-danger' : 'border-edge'} ${input.multiline ? 'h-32' : ''}`}
        {...input}
      />
    </FieldFrame>
  );
}

interface NameFilterProps {
  name: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  className?: string;
}

export function NameFilter({
  name,
  value,
  onChange,
  onSubmit,
  className = '',
}: NameFilterProps): ReactNode {
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-full border border-edge bg-card pl-4 pr-1 ${className}`}
    >
      <Icon name="search" tone="muted" size={18} />
      <TextInput
        aria-label={name}
        placeholder={name}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-3 font-words text-[1rem] text-ink web:outline-none"
      />
      {value !== '' && <IconButton name="Clear search" icon="x" onPress={() => onChange('')} />}
    </View>
  );
}

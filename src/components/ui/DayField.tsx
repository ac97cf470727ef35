// The browser's: the date picker library draws nothing there.
import type { ReactNode } from 'react';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { fonts } from '@/theme/tokens';
import type { DayFieldProps } from './day-field-props';
import { FieldFrame } from './Field';

export function DayField({ label, value, error, onChange }: DayFieldProps): ReactNode {
  const colours = usePalette();
  return (
    <FieldFrame label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          minHeight: 48,
          padding: '0 12px',
          borderRadius: 10,
          border: `1px solid ${error ? colours.danger : colours.edge}`,
          font: `1rem ${fonts.figures}`,
          color: colours.ink,
          background: colours.card,
          colorScheme: useScheme(),
        }}
      />
    </FieldFrame>
  );
}

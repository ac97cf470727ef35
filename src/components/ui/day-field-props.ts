import type { Day } from '@/domain/journal/day';

export interface DayFieldProps {
  label: string;
  value: Day;
  error?: string;
  onChange: (day: Day) => void;
}

import type { Day } from '@/domain/quantities/day';

export interface DayFieldProps {
  label: string;
  value: Day;
  error?: string;
  onChange: (day: Day) => void;
}

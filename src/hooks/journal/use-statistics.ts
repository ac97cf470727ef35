import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { YearChoice } from '@/domain/journal/statistics';
import { readSums, type JournalSums } from '@/lib/journal/statistics';

export type { JournalSums };

export const useSums = (year: YearChoice): UseQueryResult<JournalSums> =>
  useQuery({
    queryKey: ['journal', 'sums', year],
    queryFn: () => readSums(year),
    placeholderData: keepPreviousData,
    // Out of sight, a save should not pay for summing the journal again.
    enabled: useIsFocused(),
  });

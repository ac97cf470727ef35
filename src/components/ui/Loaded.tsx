import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { explain } from '@/lib/problems';
import { Button } from './Button';
import { EmptyMessage } from './EmptyMessage';

interface LoadedProps<T> {
  query: UseQueryResult<T | null>;
  children: (data: T) => ReactNode;
}

/** Shows a query's data, or why there is none. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  const { muted } = usePalette();
  if (query.isError) {
    return (
      <EmptyMessage title="This could not be loaded" detail={explain(query.error)}>
        <Button label="Try again" onPress={() => query.refetch()} />
      </EmptyMessage>
    );
  }
  if (query.isPending)
    return <ActivityIndicator aria-label="Loading" color={muted} className="p-8" />;
  if (query.data === null) {
    return <EmptyMessage title="This is not in your journal" detail="It may have been deleted." />;
  }
  return children(query.data);
}

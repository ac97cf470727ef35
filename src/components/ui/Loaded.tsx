import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { explain } from '@/lib/problems';
import { Button } from './Button';
import { EmptyMessage } from './EmptyMessage';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface LoadedProps<T> {
  query: UseQueryResult<T | null>;
  /** What stands in while it loads. */
  shape?: SkeletonShape;
  children: (data: T) => ReactNode;
}

/** Shows a query's data, or why there is none. */
export function Loaded<T>({ query, shape, children }: LoadedProps<T>): ReactNode {
  if (query.isError) {
    return (
      <EmptyMessage title="This could not be loaded" detail={explain(query.error)}>
        <Button label="Try again" onPress={() => query.refetch()} />
      </EmptyMessage>
    );
  }
  if (query.isPending) return <Skeleton shape={shape} />;
  if (query.data === null) {
    return <EmptyMessage title="This is not in your journal" detail="It may have been deleted." />;
  }
  return children(query.data);
}

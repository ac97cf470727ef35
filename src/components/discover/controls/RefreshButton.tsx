import type { ReactNode } from 'react';
import type { CellRange } from '@/domain/geo/grid';
import { searchArea, useAreaSearch, useRestSeconds } from '@/hooks/discover/area-search';
import { IconButton } from '../../ui/Button';

export function RefreshButton({ box }: { box: CellRange }): ReactNode {
  const isSearching = useAreaSearch(({ running }) => running !== null);
  const isResting = useRestSeconds() > 0;
  return (
    <IconButton
      name="Refresh"
      icon="refresh-cw"
      disabled={isSearching || isResting}
      onPress={() => searchArea(box, { refresh: true })}
    />
  );
}

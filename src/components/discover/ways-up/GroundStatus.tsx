import type { ReactNode } from 'react';
import { overlaps, type CellRange } from '@/domain/geo/grid';
import { wordsOfGround } from '@/domain/trails/ways-up/words';
import { searchArea, useAreaSearch, useRestSeconds } from '@/hooks/discover/area-search';
import { useUnits } from '@/hooks/use-units';
import type { WaysUpAnswer } from '@/lib/ways-up/read-ways-up';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { StyledText } from '../../ui/StyledText';

/** The sheet's head tells of a failure, and of the wait that may follow one. */
function SearchButton({ range, isFirst }: { range: CellRange; isFirst: boolean }): ReactNode {
  const running = useAreaSearch((search) => search.running);
  const isResting = useRestSeconds() > 0;
  return (
    <>
      <Button
        label={isFirst ? 'Find ways up' : 'Search on'}
        icon="search"
        disabled={running !== null || isResting}
        onPress={() => void searchArea(range, { kind: 'close' })}
      />
      {running && overlaps(running.box, range) && <ProgressBar name="Searching for paths" />}
    </>
  );
}

/** Why there is no way, or why there may be more, and the press that would tell. */
export function GroundStatus({ found, toSearch }: WaysUpAnswer): ReactNode {
  const words = wordsOfGround(found, toSearch !== null, useUnits());
  return (
    <>
      {words && (
        <StyledText as="small" aria-live="polite" className="px-1">
          {words}
        </StyledText>
      )}
      {toSearch && <SearchButton range={toSearch} isFirst={!found} />}
    </>
  );
}

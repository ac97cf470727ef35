import type { ReactNode } from 'react';
import { View } from 'react-native';
import { overlaps, type CellRange } from '@/domain/geo/grid';
import { keyOf, type Selection } from '@/domain/map/selection';
import { whatIsMissing } from '@/domain/walks/ways-up';
import { wordsOfLeftOver } from '@/domain/walks/words';
import { searchArea, useAreaSearch, useRestSeconds } from '@/hooks/discover/area-search';
import { useUnits } from '@/hooks/use-units';
import { useCardWalks } from '@/hooks/walks/use-card-walks';
import { useOfferedWalks } from '@/hooks/walks/use-offered-walks';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { ProgressBar } from '../../ui/ProgressBar';
import { StyledText } from '../../ui/StyledText';
import { WalkRows } from './WalkRows';

/** The sheet's head tells of a failure, and of the wait that may follow one. */
function SearchButton({ range, isFirst }: { range: CellRange; isFirst: boolean }): ReactNode {
  const running = useAreaSearch((search) => search.running);
  const isResting = useRestSeconds() > 0;
  return (
    <>
      <Button
        label={isFirst ? 'Find ways up' : 'Look for more paths'}
        icon="search"
        disabled={running !== null || isResting}
        onPress={() => void searchArea(range, { kind: 'close' })}
      />
      {running && overlaps(running.box, range) && <ProgressBar name="Searching for paths" />}
    </>
  );
}

const Remark = ({ children }: { children: string | null | undefined }): ReactNode =>
  children && (
    <StyledText as="small" aria-live="polite" className="px-1">
      {children}
    </StyledText>
  );

/** The part of a card that tells how its peak, place or trail is walked. */
export function CardWalks({ selection }: { selection: Selection }): ReactNode {
  const units = useUnits();
  const { walks, waysUp, trail } = useOfferedWalks(selection);
  const rows = useCardWalks(keyOf(selection), walks, !waysUp.isLoading && !trail.isLoading);
  if (selection.kind === 'place' && rows.length === 0) return null;
  return (
    <View testID="ways-up" className="gap-2">
      <WalkRows rows={rows} />
      {selection.kind === 'trail' && trail.data !== null && (
        <Loaded query={trail} shape="lines">
          {({ leftOver }) => <Remark>{wordsOfLeftOver(leftOver, units)}</Remark>}
        </Loaded>
      )}
      {selection.kind === 'peak' && (
        <Loaded query={waysUp} shape="lines">
          {(found) => (
            <>
              <Remark>{whatIsMissing(found, units)}</Remark>
              {found.toSearch && (
                <SearchButton range={found.toSearch} isFirst={!found.isSearched} />
              )}
            </>
          )}
        </Loaded>
      )}
    </View>
  );
}

import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeGround, type GroundWords } from '@/domain/map/ground-words';
import { useAreaSearch } from '@/hooks/discover/area-search';
import type { SheetContent } from '@/hooks/discover/use-sheet';
import { SaveForOfflineButton } from '../../offline/SaveForOfflineButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { StyledText } from '../../ui/StyledText';

function wordsFor({ frame, ground, isByName, now }: SheetContent): GroundWords {
  if (isByName) return { headline: 'Names in all searched areas and your journal', details: [] };
  if (frame.isTooWide) return { headline: 'The highest peaks in view, and your own', details: [] };
  return ground ? describeGround(ground, now) : { headline: '', details: [] };
}

/** The sheet's first line: what the hiker has of the ground in view. */
export function GroundLine({ content }: { content: SheetContent }): ReactNode {
  const isSearching = useAreaSearch(({ running }) => running !== null);
  const { headline, details } = isSearching
    ? { headline: 'Searching…', details: [] }
    : wordsFor(content);
  // Ground that cannot be read is not called saved.
  if (content.error && !isSearching) return null;
  return (
    <View className="min-h-11 flex-row items-center gap-2 pb-1.5 pl-1">
      <View className="flex-1 gap-0.5" aria-live="polite">
        <StyledText as="label">{headline}</StyledText>
        {isSearching && <ProgressBar name="Searching" />}
        {details.length > 0 && (
          <StyledText as="caption" tone="muted">
            {details.map((detail, index) => (
              <Fragment key={detail}>
                {index > 0 && ' · '}
                <StyledText as="caption" tone="muted">
                  {detail}
                </StyledText>
              </Fragment>
            ))}
          </StyledText>
        )}
      </View>
      {!content.isByName && (
        <SaveForOfflineButton box={content.frame.isTooWide ? null : content.frame.box} />
      )}
    </View>
  );
}

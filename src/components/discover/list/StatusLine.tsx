import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeGround, type GroundWords } from '@/domain/map/ground-words';
import { useAreaSearch } from '@/hooks/discover/area-search';
import type { SheetContent } from '@/hooks/discover/use-sheet';
import { SaveForOfflineButton } from '../../offline/SaveForOfflineButton';
import { Touchable } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { StyledText } from '../../ui/StyledText';

function wordsFor({ frame, ground, now }: SheetContent): GroundWords {
  if (frame.isTooWide) return { headline: 'Zoom in to see what is saved', details: [] };
  return ground ? describeGround(ground, now) : { headline: '', details: [] };
}

/** The sheet's first line: what the hiker has of the area in view. A press shows it in full. */
export function StatusLine({ content }: { content: SheetContent }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const lines = isOpen ? undefined : 1;
  const isSearching = useAreaSearch(({ running }) => running !== null);
  const { headline, details } = isSearching
    ? { headline: 'Searching…', details: [] }
    : wordsFor(content);
  // An area that cannot be read is not called saved.
  if (content.error && !isSearching) return null;
  return (
    <View className="flex-row items-center gap-1 pl-4 pr-3" aria-live="polite">
      <Touchable
        name={[headline || 'Loading', ...details].join(', ')}
        aria-expanded={isOpen}
        className="flex-1 justify-center pb-1"
        onPress={() => setIsOpen(!isOpen)}
      >
        <StyledText as="label" numberOfLines={lines}>
          {headline}
        </StyledText>
        {isSearching && <ProgressBar name="Searching" />}
        {details.length > 0 && (
          <StyledText as="caption" tone="muted" numberOfLines={lines}>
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
      </Touchable>

      <SaveForOfflineButton box={content.frame.isTooWide ? null : content.frame.box} />
    </View>
  );
}

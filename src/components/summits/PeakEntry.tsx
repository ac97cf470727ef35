import { memo } from 'react';
import { formatCount, formatElevation } from '@/domain/quantities/format';
import { type Peak } from '@/domain/peaks/peaks';
import { useUnits } from '@/hooks/use-units';
import { ListRow } from '../ui/ListRow';
import { StyledText } from '../ui/StyledText';
import { PeakBadge } from './PeakBadge';

interface PeakEntryProps {
  peak: Peak;
  /** Where it lies. Without this the row gives the number of ascents in its place. */
  whereabouts?: string;
  /** A last line, such as the other name that a search matched. */
  note?: string;
  onPress: (peak: Peak) => void;
}

export const PeakEntry = memo(function PeakEntry({
  peak,
  whereabouts,
  note,
  onPress,
}: PeakEntryProps) {
  const height = formatElevation(peak.elevationM, useUnits());
  const ascents = formatCount(peak.ascentCount, 'ascent');
  const isClimbed = peak.ascentCount > 0;
  return (
    <ListRow
      title={peak.name}
      spoken={[
        height,
        whereabouts ?? false,
        isClimbed && 'climbed',
        (isClimbed || !whereabouts) && ascents,
        peak.isFavourite && 'favourite',
        note ?? false,
      ]}
      note={note}
      seed={peak.key}
      mark={<PeakBadge peak={peak} />}
      onPress={() => onPress(peak)}
    >
      {peak.elevationM === null ? (
        <StyledText as="small" tone="muted">
          {height}
        </StyledText>
      ) : (
        <StyledText as="smallFigure">{height}</StyledText>
      )}
      <StyledText as="smallFigure" tone={isClimbed && !whereabouts ? 'action' : 'muted'}>
        {whereabouts ?? ascents}
      </StyledText>
    </ListRow>
  );
});

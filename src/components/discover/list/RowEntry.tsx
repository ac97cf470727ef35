import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import type { Row } from '@/domain/map/rows';
import type { PickedFrom } from '@/domain/map/session';
import { factsOfPlace, titleOfPlace } from '@/domain/places/places';
import { formatTrailLength } from '@/domain/quantities/format';
import { lineOfVerdict, verdictOfParts } from '@/domain/walks/verdict';
import type { Walk } from '@/domain/walks/walk';
import { badgeOf, summaryOf } from '@/domain/walks/words';
import { useUnits } from '@/hooks/use-units';
import { tick } from '@/lib/device/haptics';
import { pick } from '@/store/map-session';
import { PeakEntry } from '../../summits/PeakEntry';
import { ListRow } from '../../ui/ListRow';
import { StyledText } from '../../ui/StyledText';
import { PlaceMark, TrailMark } from '../../map/marks';

interface RowEntryProps {
  row: Row;
  from: PickedFrom;
  whereabouts?: string;
  /** A peak's best way up. */
  walk?: Walk;
}

/** A peak, trail or place as a row that opens its card. */
export function RowEntry({ row, from, whereabouts, walk }: RowEntryProps): ReactNode {
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const alsoCalled = row.otherName ? `Also called ${row.otherName}` : undefined;
  const onPress = (): void => {
    Keyboard.dismiss();
    tick();
    pick(row, from);
  };
  if (row.kind === 'peak') {
    const note = alsoCalled ?? (walk && summaryOf(walk, units));
    return <PeakEntry peak={row.peak} whereabouts={whereabouts} note={note} onPress={onPress} />;
  }
  const where = (
    <StyledText as="smallFigure" tone="muted">
      {whereabouts}
    </StyledText>
  );
  if (row.kind === 'place') {
    const facts = factsOfPlace(row.place, units);
    return (
      <ListRow
        title={titleOfPlace(row.place)}
        spoken={[...facts, whereabouts ?? false, alsoCalled ?? false]}
        note={alsoCalled}
        mark={<PlaceMark kind={row.place.kind} />}
        onPress={onPress}
      >
        <StyledText as="caption" className="flex-1">
          {facts.join(' · ')}
        </StyledText>
        {where}
      </ListRow>
    );
  }
  const { lengthM, isPartial, parts } = row.trail;
  const verdict = verdictOfParts(parts);
  const { label: difficulty, cautions } = verdict;
  const hasCautions = cautions.length > 0;
  const line = lineOfVerdict(verdict);
  const length = `${formatTrailLength(lengthM, units)} ${isPartial ? 'known' : 'long'}`;
  return (
    <ListRow
      title={row.trail.name}
      spoken={[length, difficulty, ...cautions, whereabouts ?? false, alsoCalled ?? false]}
      // Routes have very long names. Large text leaves too little of one line.
      titleLines={fontScale > 1.2 ? undefined : 1}
      note={
        <>
          <StyledText as="caption" tone={line === 'alpine' || hasCautions ? 'danger' : 'muted'}>
            {hasCautions ? [badgeOf(verdict), ...cautions].join(' · ') : difficulty}
          </StyledText>
          {alsoCalled && ` · ${alsoCalled}`}
        </>
      }
      mark={<TrailMark line={line} />}
      onPress={onPress}
    >
      <StyledText as="smallFigure">{length}</StyledText>
      {where}
    </ListRow>
  );
}

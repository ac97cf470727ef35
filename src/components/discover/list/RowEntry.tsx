import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Row } from '@/domain/map/rows';
import type { PickedFrom } from '@/domain/map/session';
import { factsOfPlace, titleOfPlace } from '@/domain/places/places';
import { formatTrailLength } from '@/domain/quantities/format';
import { lineOfVerdict, verdictOfParts } from '@/domain/walks/verdict';
import type { Walk } from '@/domain/walks/walk';
import { summaryOf } from '@/domain/walks/words';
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
  const note = alsoCalled && (
    <StyledText as="small" tone="muted" className="w-full">
      {alsoCalled}
    </StyledText>
  );
  if (row.kind === 'place') {
    const facts = factsOfPlace(row.place, units);
    return (
      <ListRow
        title={titleOfPlace(row.place)}
        spoken={[...facts, whereabouts ?? false, alsoCalled ?? false]}
        mark={<PlaceMark kind={row.place.kind} />}
        onPress={onPress}
      >
        <StyledText as="small">{facts.join(' · ')}</StyledText>
        {where}
        {note}
      </ListRow>
    );
  }
  const { lengthM, isPartial, parts } = row.trail;
  const verdict = verdictOfParts(parts);
  const { label: difficulty, cautions } = verdict;
  const line = lineOfVerdict(verdict);
  const length = `${formatTrailLength(lengthM, units)} ${isPartial ? 'known' : 'long'}`;
  return (
    <ListRow
      title={row.trail.name}
      spoken={[length, difficulty, ...cautions, whereabouts ?? false, alsoCalled ?? false]}
      mark={<TrailMark line={line} />}
      onPress={onPress}
    >
      <StyledText as="smallFigure">{length}</StyledText>
      {where}
      <StyledText as="caption" tone={line === 'alpine' ? 'danger' : 'muted'} className="w-full">
        {difficulty}
      </StyledText>
      {cautions.length > 0 && (
        <StyledText as="label" tone="danger" className="w-full">
          {cautions.join(' · ')}
        </StyledText>
      )}
      {note}
    </ListRow>
  );
}

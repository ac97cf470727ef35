import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatCompass, formatSpan, formatTrailLength } from '@/domain/quantities/format';
import { distanceM, headingTo, type LatLon } from '@/domain/geo/geo';
import type { Peak } from '@/domain/peaks/peaks';
import type { Selection } from '@/domain/map/tap';
import { describeWays, type TrailLine } from '@/domain/trails/traits';
import type { Trail } from '@/domain/trails/trails';
import type { Units } from '@/domain/quantities/units';
import { usePalette } from '@/hooks/use-palette';
import { useUnits } from '@/hooks/use-units';
import { tick } from '@/lib/device/haptics';
import { select } from '@/store/viewport';
import { trailLines } from '@/theme/trail-lines';
import { ListRow } from '../../ui/ListRow';
import { StyledText } from '../../ui/StyledText';

function choose(selection: Selection): void {
  Keyboard.dismiss();
  tick();
  select(selection, true);
}

export const choosePeak = (peak: Peak): void => choose({ kind: 'peak', peak });

export const whereFrom = (origin: LatLon, place: LatLon, units: Units): string =>
  `${formatSpan(distanceM(origin, place), units)} ${formatCompass(headingTo(origin, place))}`;

const LINE_WIDTH = 2.5;

/** The line as the map draws it, so that each row is also the map's key. */
export const TrailMark = memo(function TrailMark({ line }: { line: TrailLine }) {
  const { colour, dashes } = trailLines[line];
  return (
    <View aria-hidden>
      <Svg width={26} height={26}>
        <Path
          d="M2 23C14 23 4 12 13 12S14 3 24 3"
          fill="none"
          stroke={usePalette()[colour]}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={dashes?.map((length) => length * LINE_WIDTH)}
        />
      </Svg>
    </View>
  );
});

export const TrailEntry = memo(function TrailEntry(props: { trail: Trail; whereabouts?: string }) {
  const { trail, whereabouts } = props;
  const length = formatTrailLength(trail.lengthM, useUnits());
  const { difficulty, cautions, line } = describeWays(trail.ways);
  return (
    <ListRow
      title={trail.name}
      spoken={[length, difficulty, ...cautions, whereabouts ?? false]}
      mark={<TrailMark line={line} />}
      onPress={() => choose({ kind: 'trail', trail })}
    >
      <StyledText as="smallFigure">{length}</StyledText>
      <StyledText as="small" tone={line === 'alpine' ? 'danger' : 'muted'} className="shrink">
        {difficulty}
      </StyledText>
      {cautions.length > 0 && (
        <StyledText as="label" tone="danger" className="w-full">
          {cautions.join(' · ')}
        </StyledText>
      )}
      {whereabouts && (
        <StyledText as="smallFigure" tone="muted" className="w-full">
          {whereabouts}
        </StyledText>
      )}
    </ListRow>
  );
});

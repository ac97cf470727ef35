import type { ReactNode } from 'react';
import { isOld, isRough, type Fix } from '@/domain/map/fix';
import { ageOfFix } from '@/domain/map/origin';
import { formatHeight, formatSpan } from '@/domain/quantities/format';
import { useGroundHeight } from '@/hooks/discover/use-ground-height';
import { useNow } from '@/hooks/use-clock';
import { useUnits } from '@/hooks/use-units';
import { useMapSession } from '@/store/map-session';
import { Panel } from '../../ui/Panel';
import { Readings } from '../../ui/Readings';
import { StyledText } from '../../ui/StyledText';
import { CoordinatesLine } from '../../ui/CoordinatesLine';

function FixFacts({ fix }: { fix: Fix }): ReactNode {
  const units = useUnits();
  const now = useNow();
  // Android's GPS height is above the ellipsoid, not the sea, so the map's comes first.
  const onMap = useGroundHeight(isRough(fix) ? null : fix);
  const height = onMap ?? fix.altitudeM;
  return (
    <>
      {isOld(fix, now) && (
        <StyledText tone="danger">{`This is where you were ${ageOfFix(fix, now)}.`}</StyledText>
      )}
      <CoordinatesLine
        label={isRough(fix) ? 'Approximate coordinates' : 'Coordinates'}
        of="your"
        place={fix}
      />
      <Readings
        of={[
          ['Accuracy', fix.accuracyM ? `±${formatSpan(fix.accuracyM, units)}` : 'unknown'],
          height === null
            ? ['Height', 'unknown']
            : ['Height', formatHeight(height, units), onMap === null ? 'by GPS' : 'by the map'],
        ]}
      />
    </>
  );
}

export function ChosenPosition(): ReactNode {
  const fix = useMapSession((session) => session.fix);
  return (
    <Panel>
      {fix ? <FixFacts fix={fix} /> : <StyledText>Your position is not known.</StyledText>}
    </Panel>
  );
}

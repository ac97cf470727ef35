import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Fix } from '@/domain/map/fix';
import { formatSpan } from '@/domain/quantities/format';
import { walkBetween, type Profile } from '@/domain/trails/ways-up/profile';
import type { WayUp } from '@/domain/trails/ways-up/way-up';
import { formatClimb, formatWalkTime, START_WORDS } from '@/domain/trails/ways-up/words';
import { useUnits } from '@/hooks/use-units';
import { useCloseWay, useProgress } from '@/hooks/ways-up/use-chosen-way';
import { Button } from '../../ui/Button';
import { Readings } from '../../ui/Readings';
import { StyledText } from '../../ui/StyledText';
import { CoordinatesLine } from '../cards/CoordinatesLine';
import { ProfileChart } from './ProfileChart';
import { Remaining } from './Remaining';

function Fact({ label, lines }: { label: string; lines: string[] }): ReactNode {
  if (lines.length === 0) return null;
  return (
    <View accessible role="group" aria-label={`${label}: ${lines.join('; ')}`}>
      <StyledText as="small" tone="muted">
        {label}
      </StyledText>
      <StyledText as="small">{lines.join('\n')}</StyledText>
    </View>
  );
}

interface WayDetailsProps {
  way: WayUp;
  profile: Profile | null;
  fix: Fix | null;
}

export function WayDetails({ way, profile, fix }: WayDetailsProps): ReactNode {
  const units = useUnits();
  const progress = useProgress(way, profile, fix);
  const close = useCloseWay();
  const reading = (label: string, fromM: number, toM: number): [string, string, string?] => {
    const { climb } = walkBetween(profile, fromM, toM);
    if (!climb) return [label, 'unknown'];
    return [label, formatWalkTime(climb.minutes), `${formatClimb(climb.upM, units)} of climb`];
  };
  return (
    <View className="gap-3 px-3 pb-3 pt-1">
      {progress && <Remaining progress={progress} />}
      {profile ? (
        <ProfileChart way={way} profile={profile} userAtM={progress?.atM} />
      ) : (
        <StyledText as="small" tone="muted">
          The profile needs the map’s terrain. It fills in once the map has shown the whole way,
          with a signal or saved for offline.
        </StyledText>
      )}
      <View>
        <Readings of={[reading('Time up', 0, way.lengthM), reading('Time down', way.lengthM, 0)]} />
        <StyledText as="caption" tone="muted" className="pt-1">
          Walking times without rests, by DIN 33466.
        </StyledText>
      </View>
      <Fact
        label="Follows"
        lines={way.follows.map(({ name, metres }) => `${name} for ${formatSpan(metres, units)}`)}
      />
      <Fact
        label="Huts"
        lines={way.huts.map(({ name, atM }) => `${name} after ${formatSpan(atM, units)}`)}
      />
      <CoordinatesLine
        label={`Starts at ${START_WORDS[way.startKind]}`}
        of="the start’s"
        place={way.line[0]!}
      />
      <Button label="Close this way" onPress={close} />
    </View>
  );
}

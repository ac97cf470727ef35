import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PLACE_WORDS } from '@/domain/places/places';
import { formatSpan } from '@/domain/quantities/format';
import { figuresOf } from '@/domain/walks/profile';
import type { Verdict } from '@/domain/walks/verdict';
import type { Walk } from '@/domain/walks/walk';
import { formatRoughSpan, isLoop, wordsOfFigures, wordsOfSteepest } from '@/domain/walks/words';
import { useAction } from '@/hooks/use-action';
import { useUnits } from '@/hooks/use-units';
import type { CardWalk } from '@/hooks/walks/use-card-walks';
import { useCloseWalk, useFollowWalk, useShareWalk } from '@/hooks/walks/use-walk-actions';
import { useWalkStatus } from '@/hooks/walks/use-walk-status';
import { openInMapsApp } from '@/lib/device/maps-app';
import { reverseTrail } from '@/store/walk-choices';
import { Button } from '../../ui/Button';
import { CoordinatesLine } from '../../ui/CoordinatesLine';
import { StyledText } from '../../ui/StyledText';
import { ProfileChart } from './ProfileChart';

function Fact({ label, lines }: { label: string; lines: (string | null | false)[] }): ReactNode {
  const told = lines.filter(Boolean);
  if (told.length === 0) return null;
  return (
    <View accessible role="group" aria-label={`${label}: ${told.join('; ')}`}>
      <StyledText as="small" tone="muted">
        {label}
      </StyledText>
      <StyledText as="small">{told.join('\n')}</StyledText>
    </View>
  );
}

function nameOfSight({ kind, name }: Walk['sights'][number]): string {
  const what = kind === 'peak' || kind === 'trail' ? 'Peak' : PLACE_WORDS[kind];
  return what === name ? name : `${name} (${what.toLowerCase()})`;
}

function WalkButtons({ walk, isFollowed, isEarlier }: CardWalk): ReactNode {
  const [follow, close, share] = [useFollowWalk(), useCloseWalk(), useShareWalk()];
  const drive = useAction('The start could not be opened', openInMapsApp);
  const { subject, startKind, line } = walk;
  return (
    <View className="flex-row flex-wrap gap-2">
      {!isFollowed && (
        <Button label="Follow" kind="primary" className="grow" onPress={() => follow.run(walk)} />
      )}
      {subject.kind === 'trail' && !isEarlier && (
        <Button
          label="Reverse"
          icon="repeat"
          className="grow"
          onPress={() => reverseTrail(subject.key)}
        />
      )}
      <Button label="Share GPX" icon="share" className="grow" onPress={() => share.run(walk)} />
      {startKind !== 'here' && startKind !== 'path' && (
        <Button
          label="Drive there"
          icon="navigation"
          className="grow"
          onPress={() => drive.run(line[0]!)}
        />
      )}
      {isFollowed && <Button label="Close this way" className="grow" onPress={() => close.run()} />}
    </View>
  );
}

export function WalkDetails({ verdict, ...row }: CardWalk & { verdict: Verdict }): ReactNode {
  const { walk, isFollowed, isLoadingHeights } = row;
  const units = useUnits();
  const { state, words, ahead, atM } = useWalkStatus(walk);
  const isUnderWay = isFollowed && state !== 'notJoined';
  const back = figuresOf(walk, (isFollowed ? atM : null) || walk.lengthM, 0);
  return (
    <View className="gap-3 px-3 pb-3">
      {isUnderWay && <Fact label="Where you are" lines={[words.join(' · '), ahead]} />}
      <WalkButtons {...row} />
      {walk.profile ? (
        <ProfileChart walk={walk} profile={walk.profile} userAtM={isFollowed ? atM : null} />
      ) : (
        <StyledText as="small" tone="muted">
          {isLoadingHeights
            ? 'Loading heights from the map…'
            : 'Heights come from the map. They fill in once it has shown the whole way close up, with a signal or saved for offline.'}
        </StyledText>
      )}
      <Fact
        label={isFollowed && atM ? 'Back to the start from where you are' : 'The way back'}
        lines={[!isLoop(walk) && wordsOfFigures(back, units, ['up', 'down']).join(' · ')]}
      />
      <Fact label="Steepest stretch" lines={[!verdict.isKnown && wordsOfSteepest(walk, units)]} />
      <Fact
        label="Follows"
        lines={walk.follows.map(({ name, metres }) => `${name} for ${formatSpan(metres, units)}`)}
      />
      <Fact
        label="Along the way"
        lines={walk.sights.map(
          (sight) => `${nameOfSight(sight)} after ${formatRoughSpan(sight.atM, units)}`,
        )}
      />
      {walk.startKind !== 'here' && (
        <CoordinatesLine label="Start" of="the start’s" place={walk.line[0]!} />
      )}
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { verdictOf } from '@/domain/walks/verdict';
import { keyOfWalk } from '@/domain/walks/walk';
import {
  badgeOf,
  figuresInWords,
  remarksOn,
  titleOfWalk,
  warningOf,
  wordsOfStart,
} from '@/domain/walks/words';
import { useUnits } from '@/hooks/use-units';
import { showWalks, type CardWalk } from '@/hooks/walks/use-card-walks';
import { useFollowWalk } from '@/hooks/walks/use-walk-actions';
import { useMapSession } from '@/store/map-session';
import { useWalkChoices } from '@/store/walk-choices';
import { Touchable } from '../../ui/Button';
import { useDepth } from '../../ui/depth';
import { Reveal } from '../../ui/Reveal';
import { StyledText } from '../../ui/StyledText';
import { DaylightLine } from './DaylightLine';
import { VerdictBadge } from './VerdictBadge';
import { WalkDetails } from './WalkDetails';

/** Figures that wrap between one another, and never within one. */
export const inOneLine = (figures: string[]): string =>
  figures.map((figure) => figure.replace(/(?<=\d) /g, '\u00a0')).join(' · ');

/** One walk, which opens in place once it is followed. A trail has no other, so it is always open. */
function WalkRow(props: CardWalk & { isFirst: boolean }): ReactNode {
  const { walk, isFollowed, isEarlier, isLoadingHeights, isFirst } = props;
  const units = useUnits();
  const follow = useFollowWalk();
  const here = useWalkChoices((choices) => (isEarlier ? null : choices.here));
  const verdict = verdictOf(walk);
  const title =
    isEarlier && walk.startKind === 'here' ? 'From where you were' : titleOfWalk(walk, units);
  const warning = warningOf(walk, verdict);
  const figures = figuresInWords(walk, units, isLoadingHeights);
  const remarks = remarksOn(walk, verdict, units);
  const start = isEarlier ? 'The way that you chose earlier' : wordsOfStart(walk, here, units);
  const isOpen = isFollowed || walk.subject.kind === 'trail';
  const spoken = [title, warning, ...figures, badgeOf(verdict), ...remarks, start];
  return (
    <View className="rounded-card bg-card" style={useDepth(isFollowed ? 'card' : 'row')}>
      <Touchable
        name={spoken.filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        className="px-3 py-2"
        onPress={() => (isFollowed ? showWalks([walk]) : follow.run(walk))}
      >
        {warning && (
          <StyledText as="label" tone="danger">
            {warning}
          </StyledText>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <StyledText as="strong" tone={isFollowed ? 'action' : 'ink'} className="shrink">
            {title}
          </StyledText>
          <VerdictBadge verdict={verdict} />
        </View>
        <StyledText as="smallFigure">{inOneLine(figures)}</StyledText>
        {remarks.length > 0 && (
          <StyledText as="small" tone="accent">
            {remarks.join(' · ')}
          </StyledText>
        )}
        {start && (
          <StyledText as="small" tone="muted">
            {start}
          </StyledText>
        )}
      </Touchable>
      {(isOpen || isFirst) && <DaylightLine walk={walk} isFollowed={isFollowed} />}
      {isOpen && <WalkDetails {...props} verdict={verdict} />}
    </View>
  );
}

/** A card's walks, and what their grades mean. */
export function WalkRows({ rows }: { rows: CardWalk[] }): ReactNode {
  // A walk that was followed before leaves the card at its top; one that is pressed comes into sight.
  const framed = useMapSession((session) => session.framed);
  const [framedBefore] = useState(framed);
  const pressed = framed !== framedBefore && framed;
  const meanings = new Set(rows.map(({ walk }) => `${verdictOf(walk).meaning}.`));
  if (rows.length === 0) return null;
  return (
    <>
      {rows.map((row, i) => (
        <Reveal key={keyOfWalk(row.walk)} on={row.isFollowed && pressed}>
          <WalkRow {...row} isFirst={i === 0} />
        </Reveal>
      ))}
      <StyledText as="small" tone="muted" className="px-1">
        {[...meanings, 'Worked out from the map. Conditions and access are yours to check.'].join(
          '\n',
        )}
      </StyledText>
    </>
  );
}

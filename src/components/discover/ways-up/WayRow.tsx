import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Fix } from '@/domain/map/fix';
import type { Peak } from '@/domain/peaks/peaks';
import { walkBetween } from '@/domain/trails/ways-up/profile';
import {
  cautionsOfWay,
  gradeOfWay,
  titleOfWay,
  warningOf,
  wordsOfWalk,
} from '@/domain/trails/ways-up/words';
import { useAction } from '@/hooks/use-action';
import { useUnits } from '@/hooks/use-units';
import { showWays, type OfferedWay } from '@/hooks/ways-up/use-ways-up';
import { tick } from '@/lib/device/haptics';
import { chooseWay } from '@/store/way-up';
import { Touchable } from '../../ui/Button';
import { useDepth } from '../../ui/depth';
import { StyledText } from '../../ui/StyledText';
import { GradeBadge } from './GradeBadge';
import { WayDetails } from './WayDetails';

const STALE = 'Chosen earlier, and not among the ways found now';

/** One way up, which opens in place once it is chosen. */
export function WayRow(props: OfferedWay & { peak: Peak; fix: Fix | null }): ReactNode {
  const { way, profile, isChosen, isStale, peak, fix } = props;
  const units = useUnits();
  const choose = useAction('This way will not be kept when the app ends', () => {
    tick();
    showWays([way]);
    return chooseWay(peak, way);
  });
  const title = titleOfWay(way, units);
  const warnings = [warningOf(way) ?? [], isStale ? STALE : []].flat();
  const figures = wordsOfWalk(walkBetween(profile ?? null, 0, way.lengthM), units);
  const cautions = cautionsOfWay(way, units);
  return (
    <View className="rounded-card bg-card" style={useDepth(isChosen ? 'card' : 'row')}>
      <Touchable
        name={[title, ...warnings, ...figures, gradeOfWay(way), ...cautions].join(', ')}
        aria-expanded={isChosen}
        className="px-3 py-2"
        onPress={() => choose.run()}
      >
        {warnings.map((warning) => (
          <StyledText key={warning} as="label" tone="danger">
            {warning}
          </StyledText>
        ))}
        <View className="flex-row items-start gap-2">
          <StyledText as="strong" tone={isChosen ? 'action' : 'ink'} className="flex-1">
            {title}
          </StyledText>
          <GradeBadge way={way} />
        </View>
        <StyledText as="smallFigure">{figures.join(' · ')}</StyledText>
        {cautions.length > 0 && (
          <StyledText as="small" tone="accent">
            {cautions.join(' · ')}
          </StyledText>
        )}
      </Touchable>
      {isChosen && <WayDetails way={way} profile={profile ?? null} fix={fix} />}
    </View>
  );
}

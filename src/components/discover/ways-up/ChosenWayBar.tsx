import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Fix } from '@/domain/map/fix';
import { walkBetween } from '@/domain/trails/ways-up/profile';
import { titleOfWay, wordsOfProgress, wordsOfWalk } from '@/domain/trails/ways-up/words';
import { useUnits } from '@/hooks/use-units';
import { openChosenWay, useCloseWay, useProgress } from '@/hooks/ways-up/use-chosen-way';
import { useProfiles } from '@/hooks/ways-up/use-profiles';
import { useWaysDrawn, type ChosenWay } from '@/store/way-up';
import { IconButton, Touchable } from '../../ui/Button';
import { useDepth } from '../../ui/depth';
import { StyledText } from '../../ui/StyledText';

const unbroken = (figure: string): string => figure.replaceAll(' ', '\u00a0');

function Bar({ chosen, fix }: { chosen: ChosenWay; fix: Fix | null }): ReactNode {
  const { peak, way } = chosen;
  const units = useUnits();
  const ways = useMemo(() => [way], [way]);
  const profile = useProfiles(ways, peak.elevationM, false)?.[0] ?? null;
  const progress = useProgress(way, profile, fix);
  const lines = progress
    ? wordsOfProgress(progress, units)
    : [[titleOfWay(way, units), wordsOfWalk(walkBetween(profile, 0, way.lengthM), units)] as const];
  const title = `Way up ${peak.name}`;
  return (
    <View className="flex-row items-start rounded-card bg-card" style={useDepth('floating')}>
      <Touchable
        name={[title, ...lines.flat(2)].join(', ')}
        className="flex-1 py-2 pl-3"
        onPress={() => openChosenWay(chosen)}
      >
        <StyledText as="label" numberOfLines={1}>
          {title}
        </StyledText>
        {lines.map(([label, figures]) => (
          <StyledText key={label} as="caption" tone="muted">
            {label} · <StyledText as="caption">{figures.map(unbroken).join(' · ')}</StyledText>
          </StyledText>
        ))}
      </Touchable>
      <IconButton name="Close this way" icon="x" onPress={useCloseWay()} />
    </View>
  );
}

/** Stands for the drawn way while its card is closed: what remains of it, and the way back. */
export function ChosenWayBar({ fix }: { fix: Fix | null }): ReactNode {
  const chosen = useWaysDrawn((drawn) => drawn.chosen);
  return chosen && <Bar chosen={chosen} fix={fix} />;
}

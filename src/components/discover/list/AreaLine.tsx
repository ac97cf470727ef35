import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { isDue } from '@/domain/geo/coverage';
import { formatAge } from '@/domain/quantities/format';
import type { AreaStatus } from '@/hooks/discover/use-area-status';
import { usePalette } from '@/hooks/use-palette';
import { Button } from '../../ui/Button';
import { StyledText } from '../../ui/StyledText';

/** Overpass does not say how far along it is, so the bar only sweeps. */
function Sweep({ width }: { width: number }): ReactNode {
  const along = useSharedValue(0);
  useEffect(() => {
    along.set(withRepeat(withTiming(1, { duration: 900 }), -1, true));
  }, [along]);
  const sweeping = useAnimatedStyle(() => ({
    transform: [{ translateX: (along.get() * 2 * width) / 3 - 16 }],
  }));
  return (
    <View
      role="progressbar"
      aria-label="Searching"
      className="absolute inset-x-0 bottom-0 overflow-hidden"
    >
      <Animated.View
        style={[{ height: 3, width: width / 3, backgroundColor: usePalette().action }, sweeping]}
      />
    </View>
  );
}

function describe(
  { coverage, isSearching, hasFailedHere, now }: AreaStatus,
  isBare: boolean,
): string {
  if (isSearching) return 'Searching…';
  if (!coverage) return '';
  const { oldest, extent } = coverage;
  const age = oldest === null ? null : formatAge(oldest, now);
  if (hasFailedHere) return age ? `Search failed · saved ${age}` : 'Search failed';
  if (oldest === null) return 'Not searched yet';
  if (extent === 'part') return `Partly searched, ${age}`;
  if (isBare) return `Nothing mapped here · searched ${age}`;
  return `Searched ${age}${isDue(oldest, now) ? ' · may be out of date' : ''}`;
}

interface AreaLineProps {
  status: AreaStatus;
  isBare: boolean;
  width: number;
  /** Said in place of the search box's state, when the rows are not of the search box. */
  instead: string | null;
}

export function AreaLine({ status, isBare, width, instead }: AreaLineProps): ReactNode {
  const offersRefresh = status.coverage?.extent === 'whole' && !status.isTooWide && !instead;
  return (
    <View className="min-h-11 flex-row items-center gap-2 pl-1">
      <StyledText as="small" tone="muted" className="flex-1" aria-live="polite">
        {instead ?? describe(status, isBare)}
      </StyledText>
      {offersRefresh && (
        <Button
          label="Refresh"
          kind="plain"
          icon="refresh-cw"
          disabled={status.isSearching || status.restSeconds > 0}
          onPress={status.refresh}
        />
      )}
      {status.isSearching && <Sweep width={width} />}
    </View>
  );
}

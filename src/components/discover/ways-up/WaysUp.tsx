import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Fix } from '@/domain/map/fix';
import type { Peak } from '@/domain/peaks/peaks';
import { keyOfWay } from '@/domain/trails/ways-up/way-up';
import { useWaysUp } from '@/hooks/ways-up/use-ways-up';
import { useMapSession } from '@/store/map-session';
import { Loaded } from '../../ui/Loaded';
import { Reveal } from '../../ui/Reveal';
import { StyledText } from '../../ui/StyledText';
import { GroundStatus } from './GroundStatus';
import { WayRow } from './WayRow';

/** The part of a peak's card that tells how it is climbed. */
export function WaysUp({ peak, fix }: { peak: Peak; fix: Fix | null }): ReactNode {
  const { query, rows } = useWaysUp(peak);
  // A way that was chosen before leaves the card at its top; one that is shown now comes into sight.
  const framed = useMapSession((session) => session.framed);
  const [framedBefore] = useState(framed);
  const pressed = framed !== framedBefore && framed;
  return (
    <View testID="ways-up" className="gap-2">
      <StyledText as="label" tone="muted" role="heading" className="px-1 pt-1">
        Ways up
      </StyledText>
      <Loaded query={query} shape="lines">
        {(answer) => (
          <>
            {rows.map((row) => (
              <Reveal key={keyOfWay(row.way)} on={row.isChosen && pressed}>
                <WayRow peak={peak} fix={fix} {...row} />
              </Reveal>
            ))}
            <GroundStatus {...answer} />
          </>
        )}
      </Loaded>
      {rows.length > 0 && (
        <StyledText as="caption" tone="muted" className="px-1">
          Worked out from the map. Conditions and access are yours to check.
        </StyledText>
      )}
    </View>
  );
}

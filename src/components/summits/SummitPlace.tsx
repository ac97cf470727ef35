import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { OPENING_PITCH } from '@/domain/map/camera';
import { formatCoordinates } from '@/domain/quantities/format';
import { peakFeatures } from '@/domain/map/features';
import type { Peak } from '@/domain/peaks/peaks';
import { useUnits } from '@/hooks/use-units';
import { pick } from '@/store/map-session';
import { TerrainMap } from '../map/TerrainMap';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';

/** Coordinates and a small map, which opens the Map tab at the summit. */
export function SummitPlace({ peak }: { peak: Peak }): ReactNode {
  const units = useUnits();
  const sources = useMemo(() => ({ chosenPeak: peakFeatures([peak], units) }), [peak, units]);
  const showOnMap = (): void => {
    pick({ kind: 'peak', peak }, 'elsewhere');
    router.dismissTo('/');
  };
  return (
    <Panel className="!gap-0 !p-1">
      <View className="h-48 overflow-hidden rounded-lg">
        <TerrainMap
          key={`${peak.lat},${peak.lon}`}
          isStill
          opening={{ lat: peak.lat, lon: peak.lon, zoom: 11.5, bearing: 0, pitch: OPENING_PITCH }}
          sources={sources}
          onTap={showOnMap}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between pl-2.5 pr-0.5">
        <StyledText as="tableFigure" selectable className="py-2">
          {formatCoordinates(peak)}
        </StyledText>
        <Button label="Show on map" kind="plain" onPress={showOnMap} />
      </View>
    </Panel>
  );
}

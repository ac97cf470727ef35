import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PLACE_WORDS, titleOfPlace, type Place } from '@/domain/places/places';
import { formatHeight } from '@/domain/quantities/format';
import { useUnits } from '@/hooks/use-units';
import { Panel } from '../../ui/Panel';
import { StyledText } from '../../ui/StyledText';
import { CardTitle, FromUser } from './CardParts';
import { CoordinatesLine } from './CoordinatesLine';
import { TrailsNearby } from './TrailsNearby';

export function ChosenPlace({ place }: { place: Place }): ReactNode {
  const units = useUnits();
  const facts = [
    place.name !== null && PLACE_WORDS[place.kind],
    place.elevationM !== null && formatHeight(place.elevationM, units),
  ].filter(Boolean);
  return (
    <>
      <Panel>
        <View className="gap-1">
          <CardTitle>{titleOfPlace(place)}</CardTitle>
          {facts.length > 0 && <StyledText>{facts.join(' · ')}</StyledText>}
          <FromUser place={place} />
        </View>
        <CoordinatesLine label="Coordinates" of="the" place={place} />
      </Panel>
      <TrailsNearby place={place} />
    </>
  );
}

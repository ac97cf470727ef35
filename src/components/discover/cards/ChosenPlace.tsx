import type { ReactNode } from 'react';
import { factsOfPlace, type Place } from '@/domain/places/places';
import { useUnits } from '@/hooks/use-units';
import { Panel } from '../../ui/Panel';
import { StyledText } from '../../ui/StyledText';
import { CardWalks } from '../walks/CardWalks';
import { FromUser } from './CardParts';
import { CoordinatesLine } from '../../ui/CoordinatesLine';
import { TrailsNearby } from './TrailsNearby';

export function ChosenPlace({ place }: { place: Place }): ReactNode {
  const facts = factsOfPlace(place, useUnits());
  return (
    <>
      <CardWalks selection={{ kind: 'place', place }} />
      <Panel className="!gap-1">
        {facts.length > 0 && <StyledText>{facts.join(' · ')}</StyledText>}
        <FromUser place={place} />
        <CoordinatesLine label="Coordinates" of="the" place={place} />
      </Panel>
      <TrailsNearby place={place} />
    </>
  );
}

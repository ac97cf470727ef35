import type { ReactNode } from 'react';
import { View } from 'react-native';
import { headingTo, type LatLon } from '@/domain/geo/geo';
import { hasDirection, nameOfOrigin, originFor, whereFrom } from '@/domain/map/origin';
import { titleOf, type Selection } from '@/domain/map/selection';
import { formatHeading } from '@/domain/quantities/format';
import { useNow } from '@/hooks/use-clock';
import { useUnits } from '@/hooks/use-units';
import { closeCards, dispatch, useMapSession } from '@/store/map-session';
import { FavouriteSwitch } from '../../summits/FavouriteSwitch';
import { IconButton } from '../../ui/Button';
import { StyledText } from '../../ui/StyledText';

/** The name and the way out, which stay in sight while the card scrolls. */
export function CardHead({ selection }: { selection: Selection }): ReactNode {
  const hasCardUnder = useMapSession(({ cards }) => cards.length > 1);
  return (
    <View className="flex-row items-center pl-4 pr-2">
      <StyledText
        as="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
        className="flex-1 leading-tight"
      >
        {titleOf(selection)}
      </StyledText>
      {selection.kind === 'peak' && <FavouriteSwitch peak={selection.peak} />}
      {hasCardUnder && (
        <IconButton
          name="Previous card"
          icon="corner-up-left"
          onPress={() => dispatch({ type: 'back' })}
        />
      )}
      <IconButton name="Close" icon="x" onPress={closeCards} />
    </View>
  );
}

/** Where a place lies from the user. From the map's centre that would say nothing: the map shows it. */
export function FromUser({ place }: { place: LatLon }): ReactNode {
  const origin = originFor(
    place,
    useMapSession((session) => session.fix),
  );
  const units = useUnits();
  const from = nameOfOrigin(origin, useNow());
  if (!origin.fix) return null;
  const where = whereFrom(origin, place, units);
  const figure = hasDirection(origin, place)
    ? `${where} · ${formatHeading(headingTo(origin, place))}`
    : null;
  return (
    <StyledText as="small" tone="muted">
      {figure && (
        <StyledText as="smallFigure" tone="muted">
          {figure}
        </StyledText>
      )}
      {figure ? ` from ${from}` : `Near ${from}`}
    </StyledText>
  );
}

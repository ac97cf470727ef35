import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LatLon } from '@/domain/geo/geo';
import { formatCoordinates } from '@/domain/quantities/format';
import { useAction } from '@/hooks/use-action';
import { showToast } from '@/store/toast';
import { IconButton } from './Button';
import { StyledText } from './StyledText';

interface CoordinatesLineProps {
  label: string;
  /** Whose coordinates the button copies: "the", "your", "the start’s". */
  of: string;
  place: LatLon;
}

export function CoordinatesLine({ label, of, place }: CoordinatesLineProps): ReactNode {
  const copy = useAction('The coordinates could not be copied', async () => {
    // Signed decimals, which every map and navigation app takes.
    const isCopied = await setStringAsync(`${place.lat.toFixed(5)}, ${place.lon.toFixed(5)}`);
    if (!isCopied) throw new Error('The clipboard refused them.');
    showToast('Coordinates copied');
  });
  const coordinates = formatCoordinates(place);
  return (
    <View className="flex-row items-center justify-between gap-2">
      <View accessible role="group" aria-label={`${label}: ${coordinates}`} className="shrink">
        <StyledText as="small" tone="muted">
          {label}
        </StyledText>
        <StyledText as="smallFigure">{coordinates}</StyledText>
      </View>
      <IconButton name={`Copy ${of} coordinates`} icon="copy" onPress={() => copy.run()} />
    </View>
  );
}

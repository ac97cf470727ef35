import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import type { Photo } from '@/domain/journal/records';
import { IconButton } from '../ui/Button';
import { StyledText } from '../ui/StyledText';
import { StoredPhoto } from './StoredPhoto';

interface PhotoCarouselProps {
  photos: Photo[];
  first?: number;
  onOpen?: (index: number) => void;
}

/** Fills the room that it is given. */
export function PhotoCarousel({ photos, first = 0, onOpen }: PhotoCarouselProps): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(first);
  return (
    <View className="flex-1">
      <Carousel
        ref={carousel}
        data={photos}
        defaultIndex={first}
        loop={false}
        renderWindowSize={3}
        style={{ width: '100%', flex: 1 }}
        keyExtractor={(photo) => photo.id}
        onSnapToItem={setShown}
        // Leaves upright drags to the page.
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
        renderItem={({ item, index }) => (
          <StoredPhoto photo={item} index={index} fit="contain" onOpen={onOpen} />
        )}
      />
      {photos.length > 1 && (
        <View className="absolute bottom-2 flex-row items-center self-center rounded-full bg-card">
          <IconButton
            name="Previous photo"
            icon="chevron-left"
            disabled={shown === 0}
            onPress={() => carousel.current?.prev()}
          />
          <StyledText as="smallFigure">{`${shown + 1} / ${photos.length}`}</StyledText>
          <IconButton
            name="Next photo"
            icon="chevron-right"
            disabled={shown === photos.length - 1}
            onPress={() => carousel.current?.next()}
          />
        </View>
      )}
    </View>
  );
}

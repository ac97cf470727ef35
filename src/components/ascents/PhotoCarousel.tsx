import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import type { Photo } from '@/domain/journal/records';
import { IconButton } from '../ui/Button';
import { StyledText } from '../ui/StyledText';
import { StoredPhoto } from './StoredPhoto';

export function PhotoCarousel({ photos }: { photos: Photo[] }): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  return (
    <View className="overflow-hidden rounded-card bg-quiet">
      <Carousel
        ref={carousel}
        data={photos}
        loop={false}
        renderWindowSize={3}
        style={{ width: '100%', height: 280 }}
        keyExtractor={(photo) => photo.id}
        onSnapToItem={setShown}
        // Leaves upright drags to the page.
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
        renderItem={({ item, index }) => (
          <StoredPhoto photo={item} name={`Photo ${index + 1}`} fit="contain" />
        )}
      />
      {photos.length > 1 && (
        <View className="flex-row items-center justify-between bg-card">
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

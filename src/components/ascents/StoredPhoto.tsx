import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import type { Photo } from '@/domain/journal/records';
import { usePhotoUri } from '@/hooks/journal/use-ascents';
import { Touchable } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { StyledText } from '../ui/StyledText';

interface StoredPhotoProps {
  photo: Photo;
  index: number;
  fit: 'cover' | 'contain';
  onOpen?: (index: number) => void;
}

export function StoredPhoto({ photo, index, fit, onOpen }: StoredPhotoProps): ReactNode {
  const { data: uri, isError } = usePhotoUri(photo);
  const [hasFailed, setHasFailed] = useState(false);
  if (isError || hasFailed) {
    return (
      <View
        className={`flex-1 items-center gap-1 bg-quiet p-2 ${fit === 'cover' ? 'justify-end' : 'justify-center'}`}
      >
        {fit === 'contain' && <Icon name="camera-off" tone="muted" size={28} />}
        <StyledText as={fit === 'cover' ? 'caption' : 'body'} tone="muted" className="text-center">
          This photo’s file is missing or damaged.
        </StyledText>
      </View>
    );
  }
  if (!uri) return null;
  const name = `Photo ${index + 1}`;
  // "resize" makes Android decode at the size shown; twenty at full size would fill its memory.
  const image = (
    <Image
      alt={name}
      aria-label={name}
      source={{ uri }}
      resizeMode={fit}
      resizeMethod="resize"
      style={{ flex: 1 }}
      onError={() => setHasFailed(true)}
    />
  );
  if (!onOpen) return image;
  return (
    <Touchable name={`Open photo ${index + 1}`} className="flex-1" onPress={() => onOpen(index)}>
      {image}
    </Touchable>
  );
}

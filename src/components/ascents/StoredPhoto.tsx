import type { ReactNode } from 'react';
import { Image } from 'react-native';
import type { Photo } from '@/domain/journal/records';
import { usePhotoUri } from '@/hooks/journal/use-ascents';

interface StoredPhotoProps {
  photo: Photo;
  name: string;
  fit: 'cover' | 'contain';
}

export function StoredPhoto({ photo, name, fit }: StoredPhotoProps): ReactNode {
  const uri = usePhotoUri(photo);
  if (!uri) return null;
  // "resize" makes Android decode at the size shown; twenty at full size would fill its memory.
  return (
    <Image
      alt={name}
      aria-label={name}
      source={{ uri }}
      resizeMode={fit}
      resizeMethod="resize"
      style={{ flex: 1 }}
    />
  );
}

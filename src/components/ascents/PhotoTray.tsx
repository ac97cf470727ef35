import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_PHOTOS, type Photo } from '@/domain/journal/records';
import type { DraftPhotos } from '@/hooks/journal/use-draft-photos';
import { Button, Touchable } from '../ui/Button';
import { FieldFrame } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { StyledText } from '../ui/StyledText';
import { PhotoViewer } from './PhotoViewer';
import { StoredPhoto } from './StoredPhoto';

interface PhotoTrayProps {
  photos: Photo[];
  editing: DraftPhotos;
}

export function PhotoTray({ photos, editing }: PhotoTrayProps): ReactNode {
  const [opened, setOpened] = useState<number | null>(null);
  return (
    <FieldFrame
      label="Photos"
      hint={`${photos.length} of ${MAX_PHOTOS}`}
      error={editing.problem ?? undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <View
            key={photo.id}
            className="h-[104px] w-[104px] overflow-hidden rounded-button bg-quiet"
          >
            <StoredPhoto photo={photo} index={index} fit="cover" onOpen={setOpened} />
            <Touchable
              name={`Remove photo ${index + 1}`}
              className="absolute right-0 top-0 items-end p-1"
              onPress={() => editing.remove(photo)}
            >
              <View className="rounded-full bg-card p-1.5">
                <Icon name="x" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Camera"
          icon="camera"
          className="grow"
          disabled={editing.isBusy}
          onPress={() => editing.add('camera')}
        />
        <Button
          label="Library"
          icon="image"
          className="grow"
          disabled={editing.isBusy}
          onPress={() => editing.add('library')}
        />
      </View>
      {editing.progress && (
        <StyledText as="small" tone="muted" aria-live="polite">
          {editing.progress}
        </StyledText>
      )}
      <PhotoViewer photos={photos} first={opened} onClose={() => setOpened(null)} />
    </FieldFrame>
  );
}

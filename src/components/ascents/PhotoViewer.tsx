import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '@/domain/journal/records';
import { palettes } from '@/theme/tokens';
import { Themed } from '../shell/Themed';
import { IconButton } from '../ui/Button';
import { PhotoCarousel } from './PhotoCarousel';

interface PhotoViewerProps {
  photos: Photo[];
  /** Null while it is closed. */
  first: number | null;
  onClose: () => void;
}

/** Photos on the whole screen. A modal lies outside the app's root, so it brings colours and gestures. */
export function PhotoViewer({ photos, first, onClose }: PhotoViewerProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  if (first === null) return null;
  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Themed>
          <View
            testID="photo-viewer"
            className="flex-1"
            style={{
              paddingTop: top,
              paddingBottom: bottom,
              backgroundColor: palettes.dark.ground,
            }}
          >
            <IconButton name="Close" icon="x" className="m-2 self-end bg-card" onPress={onClose} />
            <PhotoCarousel photos={photos} first={first} />
          </View>
        </Themed>
      </GestureHandlerRootView>
    </Modal>
  );
}

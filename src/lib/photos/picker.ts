import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { messageOf, Problem } from '../problems';

export type PhotoOrigin = 'camera' | 'library';
export type Picked = ImagePicker.ImagePickerAsset[];

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

async function launch(origin: PhotoOrigin, room: number): Promise<Picked | 'denied'> {
  if (origin === 'library') {
    // The system's picker hands over only what is chosen, so it needs no permission.
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: room,
    });
    return assets ?? [];
  }
  // There the picker demands access to all of storage, which this app does not ask for.
  if (Platform.OS === 'android' && Platform.Version < 29) {
    throw new Problem(
      'On Android 8 and 9, take the photo with the camera app, then choose it here.',
    );
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  return (await ImagePicker.launchCameraAsync(OPTIONS)).assets ?? [];
}

/** `room` must be at least 1: to the picker, 0 means no limit. */
export async function pickPhotos(origin: PhotoOrigin, room: number): Promise<Picked | 'denied'> {
  try {
    return await launch(origin, room);
  } catch (error) {
    if (/permission/i.test(messageOf(error))) return 'denied';
    throw error;
  }
}

/** What the camera took while Android had ended the app behind it. */
export async function recoverPicked(): Promise<Picked> {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}

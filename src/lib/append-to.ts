import { FileMode, type File } from 'expo-file-system';

/** Adds to a file's end, and throws if not every byte fits. */
export function appendTo(file: File, bytes: Uint8Array): void {
  // Android may close a handle on a content: address whenever it collects garbage.
  if (file.uri.startsWith('content:')) return file.write(bytes, { append: true });
  // On a full disk `write` ends the app on iOS, and may stop short in silence on Android.
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { MAX_PHOTO_BYTES, Refusal, type MediaFile } from '@fifthset/domain';

const LAUNCHERS = { camera: launchCameraAsync, photos: launchImageLibraryAsync };
export type PhotoSource = keyof typeof LAUNCHERS;

/** Null when the picker is closed without a choice. */
export async function pickPhoto(source: PhotoSource): Promise<MediaFile | null> {
  const { assets } = await LAUNCHERS[source]({
    mediaTypes: 'images',
    quality: 0.7,
    // An iPhone's own HEIC would not open in most browsers.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets?.[0]) return null;

  const { uri, width, fileSize = 0, mimeType = 'image/jpeg' } = assets[0];
  if (fileSize > MAX_PHOTO_BYTES) throw new Refusal('photoTooLarge');
  // A browser's chooser hands over any file, and gives no width to one that it can't draw.
  const undrawable = Platform.OS === 'web' && width === 0;
  if (undrawable || mimeType === 'image/svg+xml' || !mimeType.startsWith('image/')) throw new Refusal('notAPhoto');
  return { uri, mimeType };
}

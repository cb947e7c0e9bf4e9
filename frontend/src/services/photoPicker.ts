import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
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
  if (width === 0 || mimeType === 'image/svg+xml' || !mimeType.startsWith('image/')) throw new Refusal('notAPhoto');
  return { uri, mimeType };
}

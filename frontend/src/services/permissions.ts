import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

const REQUESTS = {
  camera: requestCameraPermissionsAsync,
  photos: requestMediaLibraryPermissionsAsync,
  microphone: requestRecordingPermissionsAsync,
};
export type Permission = keyof typeof REQUESTS;

/** The system asks the first time, and afterwards repeats the answer. */
export async function requestPermission(permission: Permission): Promise<boolean> {
  return (await REQUESTS[permission]()).granted;
}

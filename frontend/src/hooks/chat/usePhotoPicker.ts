import type { MediaFile } from '@fifthset/domain';
import { pickPhoto, type PhotoSource } from '../../services/photoPicker';
import { useAction, type Action } from '../useAction';
import { usePermission } from './usePermission';

export type PhotoListener = (file: MediaFile) => void;

export function usePhotoPicker(onPick: PhotoListener): Action<[PhotoSource]> {
  const isAllowed = usePermission();

  return useAction(async (source: PhotoSource) => {
    const file = (await isAllowed(source)) && (await pickPhoto(source));
    if (file) onPick(file);
  });
}

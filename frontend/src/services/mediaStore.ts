import type { MediaFile } from '@fifthset/domain';

/** Where photos and voice messages are kept. Messages and posts hold only the key. */
export interface MediaStore {
  put(key: string, file: MediaFile): Promise<void>;
  getUrl(key: string): Promise<string>;
  delete(key: string): Promise<void>;
}

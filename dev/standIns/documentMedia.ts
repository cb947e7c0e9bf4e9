import { Directory, File, Paths } from 'expo-file-system';
import { Refusal } from '@fifthset/domain';
import type { MediaStore } from '@fifthset/frontend/src/services/mediaStore';

/** Files in the app's document directory. Only the phone that sent one can open it. */
export function documentMedia(): MediaStore {
  // A folder for each key lets the file keep its extension, without which iOS plays no sound.
  const folderOf = (key: string): Directory => new Directory(Paths.document, 'media', key);

  return {
    async put(key, { uri }) {
      const folder = folderOf(key);
      folder.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(folder, { overwrite: true });
    },

    async getUrl(key) {
      const folder = folderOf(key);
      const [file] = folder.exists ? folder.list() : [];
      if (!file) throw new Refusal('notFound');
      return file.uri;
    },

    async delete(key) {
      const folder = folderOf(key);
      if (folder.exists) folder.delete();
    },
  };
}

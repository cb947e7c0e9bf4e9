import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet, Stack } from '../../components/ui';
import { usePhotoPicker, type PhotoListener } from '../../hooks/chat/usePhotoPicker';

/** Stays open under the picker, because iOS would dismiss the picker together with a closing sheet. */
export function PhotoSourceSheet({ onPick, onClose }: { onPick: PhotoListener; onClose: () => void }): ReactNode {
  const { t } = useTranslation('chat');
  const pick = usePhotoPicker((file) => {
    onClose();
    onPick(file);
  });

  return (
    <Sheet title={t('photo.add')} onClose={onClose}>
      <Stack gap="none">
        <ListRow icon="camera-outline" title={t('photo.camera')} chevron={false} onPress={() => pick.run('camera')} />
        <ListRow icon="images-outline" title={t('photo.photos')} chevron={false} onPress={() => pick.run('photos')} />
      </Stack>
    </Sheet>
  );
}

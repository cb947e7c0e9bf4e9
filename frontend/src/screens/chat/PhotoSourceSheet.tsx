import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/ui';
import { usePhotoPicker, type PhotoListener } from '../../hooks/chat/usePhotoPicker';

export function PhotoSourceSheet({ onPick, onClose }: { onPick: PhotoListener; onClose: () => void }): ReactNode {
  const { t } = useTranslation('chat');
  const pick = usePhotoPicker(onPick);

  return (
    <MenuSheet
      title={t('photo.add')}
      onClose={onClose}
      items={[
        { label: t('photo.camera'), icon: 'camera-outline', onPress: () => pick.run('camera') },
        { label: t('photo.photos'), icon: 'images-outline', onPress: () => pick.run('photos') },
      ]}
    />
  );
}

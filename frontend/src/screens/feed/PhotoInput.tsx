import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PostDraft } from '@fifthset/domain';
import { Photo } from '../../components/chat/Photo';
import { Button, Stack } from '../../components/ui';
import { PhotoSourceSheet } from '../chat/PhotoSourceSheet';

interface Props {
  value: PostDraft['photo'];
  onChange: (photo: PostDraft['photo']) => void;
}

export function PhotoInput({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['feed', 'chat']);
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);

  return (
    <Stack gap="sm">
      {value ? (
        <>
          <Photo url={{ data: value.uri, error: null, retry: pick }} label={t('chat:message.photo')} />
          <Button variant="secondary" icon="close" label={t('post.removePhoto')} onPress={() => onChange(null)} />
        </>
      ) : (
        <Button variant="secondary" icon="camera-outline" label={t('chat:photo.add')} onPress={pick} />
      )}
      {picking && <PhotoSourceSheet onPick={onChange} onClose={() => setPicking(false)} />}
    </Stack>
  );
}

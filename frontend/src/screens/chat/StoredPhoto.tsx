import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '../../components/chat/Photo';
import { useMediaUrl } from '../../hooks/chat/useMediaUrl';

interface Props {
  mediaKey: string;
  localUri?: string;
  /** The name of whoever shared it. */
  from: string;
}

export function StoredPhoto({ mediaKey, localUri, from }: Props): ReactNode {
  const { t } = useTranslation('chat');
  return <Photo url={useMediaUrl(mediaKey, localUri)} label={t('photo.from', { name: from })} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamEvent } from '@fifthset/domain';
import { formatEventTime } from '../../utils/events';
import { joinFacts } from '../../utils/text';
import { IconTile, ListRow } from '../ui';
import { ENTRY_LOOKS } from './entryLooks';

interface Props {
  event: TeamEvent;
  /** Its day, where no heading gives it. */
  day?: string;
  onPress: () => void;
}

export function EventRow({ event, day, onPress }: Props): ReactNode {
  const { t } = useTranslation('events');
  const { title, type, location, cancelled } = event;

  return (
    <ListRow
      leading={cancelled ? <IconTile name="close" tone="danger" /> : <IconTile {...ENTRY_LOOKS[type]} />}
      title={cancelled ? t('cancelledTitle', { title }) : title}
      detail={joinFacts(day, formatEventTime(event), t(`kinds.${type}`), location)}
      onPress={onPress}
    />
  );
}

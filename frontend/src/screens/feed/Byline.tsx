import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Menu, Row, Stack, Text } from '../../components/ui';
import { kindOf, useRemoval, type FeedRecord } from '../../hooks/feed/useRemoval';
import { useToday } from '../../hooks/useNow';
import { formatMoment } from '../../utils/chat';

interface Props {
  record: FeedRecord;
  author: string;
  onRemoved?: () => void;
}

/** Who wrote something and when, with a menu for those who may delete it. */
export function Byline({ record, author, onRemoved }: Props): ReactNode {
  const { t } = useTranslation('feed');
  const today = useToday();
  const remove = useRemoval(record, onRemoved);
  const kind = kindOf(record);

  return (
    <Row gap="md">
      <Avatar name={author} />
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {author}
        </Text>
        <Text variant="small" ink="secondary">
          {formatMoment(record.createdAt, today)}
        </Text>
      </Stack>
      {remove && (
        <Menu
          label={t(`${kind}.options`, { name: author })}
          title={author}
          items={[{ label: t(`${kind}.delete`), icon: 'trash-outline', destructive: true, onPress: remove }]}
        />
      )}
    </Row>
  );
}

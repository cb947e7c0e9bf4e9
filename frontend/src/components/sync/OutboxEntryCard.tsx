import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntry, type OutboxEntry } from '@fifthset/domain';
import { formatDay } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Badge, Card, Notice, Row, Stack, Text } from '../ui';

export function OutboxEntryCard({ entry, onDiscard }: { entry: OutboxEntry; onDiscard: () => void }): ReactNode {
  const { t } = useTranslation('sync');
  const { name, date } = describeEntry(entry);
  const kind = t(`kinds.${entry.collection}`);

  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">{name ?? kind}</Text>
          <Text variant="small" ink="secondary">
            {joinFacts(name && kind, date && formatDay(date), !entry.record && t('deletion'))}
          </Text>
        </Stack>
        <Badge
          label={t(entry.refused ? 'status.refused' : 'status.waiting')}
          tone={entry.refused ? 'danger' : 'caution'}
        />
      </Row>
      {entry.refused && (
        <Notice
          tone="danger"
          text={t(`reasons.${entry.refused}`)}
          action={{ label: t('discard'), onPress: onDiscard }}
        />
      )}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../ui';

export function ExerciseName({ name, supersetLabel }: { name: string; supersetLabel?: string | null }): ReactNode {
  const { t } = useTranslation('plans');

  return (
    <Row top>
      {!!supersetLabel && (
        <Text variant="strong" ink="info" accessibilityHint={t('item.superset')}>
          {supersetLabel}
        </Text>
      )}
      <Text variant="strong" grow>
        {name}
      </Text>
    </Row>
  );
}

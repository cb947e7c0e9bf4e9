import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvitePreview } from '@fifthset/domain';
import { joinFacts } from '../../utils/text';
import { Card, IconTile, Row, Stack, Text } from '../ui';

export function InvitePreviewCard({
  preview: { teamName, clubName, coachNames },
}: {
  preview: InvitePreview;
}): ReactNode {
  const { t } = useTranslation('teams');
  const coaches = coachNames.length > 0 && t('join.coachedBy', { names: coachNames.join(', ') });

  return (
    <Card tone="accent">
      <Row gap="md">
        <IconTile name="people" />
        <Stack gap="none" grow>
          <Text role="heading" aria-level={2} variant="figure">
            {teamName}
          </Text>
          <Text variant="small" ink="accent">
            {joinFacts(clubName, coaches)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

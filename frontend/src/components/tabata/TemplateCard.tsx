import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tabataTotalSec, type NamedTabata } from '@fifthset/domain';
import { formatClock } from '../../utils/numbers';
import { formatSeconds } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Button, Card, Figures, Menu, Row, Stack, Text } from '../ui';

interface Props {
  template: NamedTabata;
  onStart: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function TemplateCard({ template, onStart, onEdit, onDelete }: Props): ReactNode {
  const { t } = useTranslation(['tabata', 'common', 'training']);
  const { name, workSec, restSec, rounds, sets } = template;

  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <Text variant="heading">{name}</Text>
          <Text variant="small" ink="secondary">
            {joinFacts(t('rounds', { count: rounds }), t('training:sets', { count: sets }))}
          </Text>
        </Stack>
        <Menu
          title={name}
          label={t('options', { name })}
          items={[
            { label: t('common:edit'), icon: 'create-outline', onPress: onEdit },
            { label: t('common:delete'), icon: 'trash-outline', destructive: true, onPress: onDelete },
          ]}
        />
      </Row>
      <Figures
        figures={[
          { value: formatSeconds(workSec), caption: t('phases.work') },
          { value: formatSeconds(restSec), caption: t('phases.rest') },
          { value: formatClock(tabataTotalSec(template)), caption: t('total') },
        ]}
      />
      <Button
        variant="outline"
        icon="play"
        label={t('start')}
        spokenLabel={t('startNamed', { name })}
        onPress={onStart}
      />
    </Card>
  );
}

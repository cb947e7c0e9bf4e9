import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRatio } from '@fifthset/domain';
import { BandBadge } from '../../components/load/BandBadge';
import { Card, Icon, IconTile, QueryList, Row, Screen, Stack, Text } from '../../components/ui';
import { useAlerts } from '../../hooks/load/useAlerts';
import type { ScreenProps } from '../../types/routes';
import { formatRelativeDay } from '../../utils/dates';
import { joinFacts } from '../../utils/text';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const { t } = useTranslation('load');

  return (
    <Screen title={t('alerts.title')} scroll={false}>
      <QueryList
        query={useAlerts()}
        empty={{ icon: 'notifications-outline', ...t('alerts.empty', { returnObjects: true }) }}
        renderItem={({ since, athlete: { id, summary, today, band, ratio } }) => (
          <Card onPress={() => navigation.navigate('AthleteLoad', { athleteId: id })}>
            <Row gap="md">
              <IconTile name="warning-outline" tone={band === 'high' ? 'danger' : 'neutral'} />
              <Stack gap="xxs" grow>
                <Text variant="strong">{summary.name}</Text>
                <Text variant="small" ink="secondary">
                  {joinFacts(t('alerts.entered'), formatRelativeDay(since, today))}
                </Text>
                <Row wrap>
                  {ratio !== null && (
                    <Text variant="smallStrong">{t('alerts.now', { ratio: formatRatio(ratio) })}</Text>
                  )}
                  <BandBadge band={band} />
                </Row>
              </Stack>
              <Icon name="chevron-forward" size={18} />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isLowRating, WELLNESS_SCALES } from '@fifthset/domain';
import { Button, Card, Figures, IconTile, ListRow, Row, RowGroup, Section, Skeleton } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTodaysCheckIn } from '../../hooks/wellness/useCheckIns';

export function CheckInSection(): ReactNode {
  const { t } = useTranslation(['wellness', 'common']);
  const navigation = useAppNavigation();
  const { data: checkIn, error } = useTodaysCheckIn();
  const openCheckIn = (): void => navigation.navigate('CheckIn');
  const reportPain = (): void => navigation.navigate('PainReport');

  return (
    <Section title={t('checkIn.title')}>
      {checkIn === undefined && !error && <Skeleton heights={[120]} />}
      {(checkIn === null || error) && (
        <RowGroup>
          <ListRow
            leading={<IconTile name="heart-outline" />}
            title={t('checkIn.prompt')}
            detail={t('checkIn.promptDetail')}
            onPress={openCheckIn}
          />
          <ListRow
            leading={<IconTile name="bandage-outline" tone="neutral" />}
            title={t('pain.report')}
            onPress={reportPain}
          />
        </RowGroup>
      )}
      {checkIn && (
        <Card>
          <Figures
            figures={WELLNESS_SCALES.map((scale) => ({
              value: String(checkIn[scale]),
              caption: t(`scales.${scale}.short`),
              ink: isLowRating(checkIn[scale]) ? 'caution' : 'main',
            }))}
          />
          <Row>
            <Button
              variant="secondary"
              size="small"
              flex={1}
              label={t('common:edit')}
              spokenLabel={t('checkIn.edit')}
              onPress={openCheckIn}
            />
            <Button variant="secondary" size="small" flex={1} label={t('pain.report')} onPress={reportPain} />
          </Row>
        </Card>
      )}
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Stack, Text } from '../../components/ui';
import { useAccess, useSignedInUser } from '../../context/user';
import { usePlans } from '../../hooks/plans/usePlans';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The ways in for someone with nothing yet, and a coach's two everyday jobs. */
export function NextStepsSection(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { role } = useSignedInUser();
  const { teamIds, coachTeamIds } = useAccess();
  // Also keeps the plans on the device, to be started with no signal.
  const plans = usePlans().data;
  const createPlan = { label: t('createPlan'), onPress: () => navigation.navigate('PlanBuilder') };

  if (coachTeamIds.length > 0) {
    return (
      <Row>
        <Button {...createPlan} size="large" icon="add" flex={3} />
        <Button
          size="large"
          variant="secondary"
          flex={2}
          label={t('review')}
          onPress={() => navigation.navigate('Review')}
        />
      </Row>
    );
  }

  const isCoach = role === 'coach';
  if (teamIds.length > 0 || (!isCoach && plans?.length !== 0)) return null;
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {t('start.title')}
        </Text>
        <Text ink="secondary">{t(`start.${role}`)}</Text>
      </Stack>
      {isCoach && <Button label={t('createTeam')} onPress={() => navigation.navigate('Tabs', { screen: 'Teams' })} />}
      <Button
        variant={isCoach ? 'secondary' : 'primary'}
        label={t('joinTeam')}
        onPress={() => navigation.navigate('Join')}
      />
      <Button {...createPlan} variant="secondary" />
    </Card>
  );
}

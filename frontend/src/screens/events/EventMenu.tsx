import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamEvent } from '@fifthset/domain';
import { Menu, type MenuItem } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function EventMenu({ event: { id: eventId, title, seriesId, cancelled } }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { call } = useServices();
  const { confirm } = useFeedback();

  const toggle = useAction(async (scope: 'one' | 'following') => {
    const question = { ...t('menu.question', { returnObjects: true }), confirm: t(`menu.cancel.${scope}`) };
    if (!cancelled && !(await confirm({ ...question, destructive: true }))) return;
    await call('cancelEvent', { eventId, cancelled: !cancelled, following: scope === 'following' });
  });

  const item = (scope: 'one' | 'following'): MenuItem => ({
    label: t(`menu.${cancelled ? 'restore' : 'cancel'}.${scope}`),
    icon: cancelled ? 'refresh-outline' : 'close-circle-outline',
    destructive: !cancelled,
    onPress: () => toggle.run(scope),
  });

  return (
    <Menu
      label={t('menu.label')}
      title={title}
      items={[
        { label: t('form.edit'), icon: 'create-outline', onPress: () => navigation.navigate('EventForm', { eventId }) },
        item('one'),
        seriesId !== null && item('following'),
      ]}
    />
  );
}

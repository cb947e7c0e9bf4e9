import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCoachOf, isMemberOf } from '@fifthset/domain';
import { Notice, Shortcuts, Stack } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function TeamShortcuts({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation('teams');
  const { navigate } = useAppNavigation();
  const access = useAccess();
  const chat = useOpenChat();
  if (!isMemberOf(access, teamId)) return <Notice text={t('team.adminOnly')} />;

  return (
    <Stack gap="sm">
      <Shortcuts
        items={[
          { label: t('shortcuts.chat'), icon: 'chatbubbles-outline', onPress: () => chat.team(teamId) },
          { label: t('shortcuts.feed'), icon: 'newspaper-outline', onPress: () => navigate('Feed', { teamId }) },
        ]}
      />
      {isCoachOf(access, teamId) && (
        <Shortcuts
          items={[
            { label: t('shortcuts.review'), icon: 'clipboard-outline', onPress: () => navigate('Review', { teamId }) },
            {
              label: t('shortcuts.maxes'),
              icon: 'barbell-outline',
              onPress: () => navigate('WorkingMaxes', { teamId }),
            },
            {
              label: t('shortcuts.attendance'),
              icon: 'checkmark-done-outline',
              onPress: () => navigate('AttendanceStats', { teamId }),
            },
          ]}
        />
      )}
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';
import type { Team, TeamInvite } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { linkTo } from '../../services/links';
import type { Loadable } from '../../types/loadable';
import { useAction, type Action } from '../useAction';
import { useDocument } from '../useDocuments';
import { useShare } from '../useShare';

interface Invite extends Record<'copyCode' | 'shareLink', (code: string) => void> {
  invite: Loadable<TeamInvite | null>;
  regenerate: Action<[{ expired: boolean }]>;
}

export function useInvite({ id: teamId, name }: Team): Invite {
  const { t } = useTranslation('teams');
  const { call } = useServices();
  const { confirm } = useFeedback();
  const { copy, share } = useShare();

  return {
    invite: useDocument('teamInvites', teamId),
    copyCode: copy,
    shareLink: (code) => share(t('invite.message', { name, code, link: linkTo(`join/${code}`) })),
    regenerate: useAction(async ({ expired }) => {
      if (expired || (await confirm(t('invite.question', { returnObjects: true })))) {
        await call('regenerateCode', { teamId });
      }
    }),
  };
}

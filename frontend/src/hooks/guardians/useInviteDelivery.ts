import { useTranslation } from 'react-i18next';
import type { GuardianLink } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { composeEmail, linkTo } from '../../services/links';
import { useShare } from '../useShare';

/** No server sends the invite: the minor does, from her own mail app or by passing on the link. */
export function useInviteDelivery(): { email: (invite: GuardianLink) => void; copyLink: () => void } {
  const { t } = useTranslation('guardians');
  const { tell } = useFeedback();
  const { copy } = useShare();
  const link = linkTo('guardian');

  return {
    email({ minorName: name, guardianEmail: email }) {
      composeEmail(email, t('email.subject', { name }), t('email.body', { name, email, link })).catch(() =>
        tell(t('email.noApp', { returnObjects: true })),
      );
    },
    copyLink: () => copy(link),
  };
}

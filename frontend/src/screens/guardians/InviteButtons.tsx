import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GuardianLink } from '@fifthset/domain';
import { Button, Row } from '../../components/ui';
import { useInviteDelivery } from '../../hooks/guardians/useInviteDelivery';

export function InviteButtons({ invite }: { invite: GuardianLink }): ReactNode {
  const { t } = useTranslation('guardians');
  const { email, copyLink } = useInviteDelivery();

  return (
    <Row>
      <Button flex={1} size="small" variant="outline" label={t('email.write')} onPress={() => email(invite)} />
      <Button flex={1} size="small" variant="secondary" label={t('email.copyLink')} onPress={copyLink} />
    </Row>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptCard } from '../../components/guardians/PromptCard';
import { Button } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { useEmailVerified } from '../../hooks/account/useEmailVerified';
import { useAction } from '../../hooks/useAction';

export function VerifyEmailCard(): ReactNode {
  const { t } = useTranslation('guardians');
  const { accounts } = useServices();
  const { toast } = useFeedback();
  const { email } = useSignedInUser();
  const [sent, setSent] = useState(false);
  useEmailVerified({ awaited: sent });

  const send = useAction(async () => {
    await accounts.sendVerification();
    if (sent) toast(t('verify.sentAgain'));
    setSent(true);
  });

  const step = sent ? 'verify.open' : 'verify.ask';
  return (
    <PromptCard icon="mail-outline" title={t(`${step}.title`)} text={t(`${step}.text`, { email })}>
      <Button
        variant={sent ? 'secondary' : 'primary'}
        label={t(`${step}.action`)}
        busy={send.busy}
        onPress={send.run}
      />
    </PromptCard>
  );
}

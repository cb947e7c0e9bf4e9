import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptCard } from '../../components/guardians/PromptCard';
import { Button, Row } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { firstName } from '../../utils/text';

interface Props {
  minorName: string;
  /** The team that the minor wants to join. Without one, she is asking for a guardian. */
  teamName?: string;
  onAnswer: (yes: boolean) => Promise<unknown>;
}

export function RequestCard({ minorName, teamName, onAnswer }: Props): ReactNode {
  const { t } = useTranslation('guardians');
  const names = { name: minorName, first: firstName(minorName), team: teamName };
  const kind = teamName ? 'requests.membership' : 'requests.invite';

  const agree = useAction(() => onAnswer(true));
  const decline = useConfirmedAction(
    () => t('requests.decline', { ...names, returnObjects: true }),
    () => onAnswer(false),
  );

  return (
    <PromptCard
      icon={teamName ? 'people' : 'shield-checkmark-outline'}
      title={t(`${kind}.title`, names)}
      text={t(`${kind}.text`, names)}
    >
      <Row>
        <Button
          flex={1}
          variant="secondary"
          label={t('requests.decline.confirm')}
          disabled={agree.busy}
          onPress={decline.run}
        />
        <Button flex={1} label={t(`${kind}.action`)} busy={agree.busy} disabled={decline.busy} onPress={agree.run} />
      </Row>
    </PromptCard>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import type { AssignmentView } from '../../types/assignments';
import { formatDay } from '../../utils/dates';

export function SkipNotice({ assignment, athlete }: AssignmentView): ReactNode {
  const { t } = useTranslation('assignments');
  const { call } = useServices();
  const { data: skip } = useDocument('skips', assignment.id);
  const undo = useAction(() => call('undoSkip', { assignmentId: assignment.id }));
  if (!skip) return null;

  return (
    <Notice
      tone="info"
      icon="play-skip-forward"
      text={t('skip.on', { day: formatDay(skip.date) })}
      detail={skip.reason}
      action={athlete.viewer === 'self' ? { label: t('skip.undo'), busy: undo.busy, onPress: undo.run } : undefined}
    />
  );
}

import { useTranslation } from 'react-i18next';
import type { OutboxEntry } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import { useAction, type Action } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';

export function useOutboxActions(): { syncNow: Action; discard: Action<[OutboxEntry]> } {
  const { t } = useTranslation('sync');
  const { sync, stores } = useWorkspace();
  const { outbox } = stores;

  const syncNow = useAction(async () => {
    for (const { collection, id, refused } of outbox.getState().entries) {
      if (refused) await outbox.update(collection, id, (entry) => entry && { ...entry, refused: null });
    }
    await sync.flush();
  });

  const discard = useConfirmedAction<[OutboxEntry]>(
    () => ({ title: t('discardTitle'), message: t('discardMessage'), confirm: t('discard') }),
    ({ collection, id }) => outbox.update(collection, id, () => null),
  );

  return { syncNow, discard };
}

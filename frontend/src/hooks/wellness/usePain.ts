import { useTranslation } from 'react-i18next';
import { localDay, newOwnedId, type PainAnswers, type PainEntry } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import { useAction } from '../useAction';
import { usePagedDocuments, type Paged } from '../useDocuments';

const FIRST_PAGE = 50;

/** Latest first. */
export function usePainHistory(athleteId: string): Paged<PainEntry> {
  const { userId } = useWorkspace();
  return usePagedDocuments(
    'painEntries',
    { where: [['athleteId', '==', athleteId]], orderBy: ['date', 'desc'], limit: FIRST_PAGE },
    { keep: athleteId === userId },
  );
}

/** A place on the body for a new entry, or a whole entry to change. */
export type PainSubject = Pick<PainEntry, 'region' | 'side'> | PainEntry;

interface PainActions {
  save: (subject: PainSubject, answers: PainAnswers) => Promise<void>;
  remove: (entry: PainEntry) => void;
}

export function usePainActions(): PainActions {
  const { t } = useTranslation('wellness');
  const { toast } = useFeedback();
  const { userId, sync } = useWorkspace();

  const restore = useAction((record: PainEntry) => sync.save({ collection: 'painEntries', record }));
  const remove = useAction(async (entry: PainEntry) => {
    await sync.save({ collection: 'painEntries', deleteId: entry.id });
    toast(t('pain.removed'), () => restore.run(entry));
  });

  return {
    remove: remove.run,
    async save(subject, answers) {
      const fresh = { id: newOwnedId(userId), athleteId: userId, date: localDay(Date.now()) };
      await sync.save({ collection: 'painEntries', record: { ...fresh, ...subject, ...answers } });
      toast(t('pain.saved'));
    },
  };
}

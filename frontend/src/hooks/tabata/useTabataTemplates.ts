import { useTranslation } from 'react-i18next';
import { compareNames, newOwnedId, type NamedTabata, type TabataTemplate } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useAction } from '../useAction';
import { useDocuments } from '../useDocuments';

/** The user's own, by name. */
export function useTabataTemplates(): Loadable<TabataTemplate[]> {
  const { userId } = useWorkspace();
  const templates = useDocuments('tabataTemplates', { where: [['ownerId', '==', userId]] }, { keep: true });
  return mapLoadable(templates, (found) => [...found].sort((a, b) => compareNames(a.name, b.name)));
}

interface TemplateActions {
  /** Without an id it makes a new template. */
  save: (details: NamedTabata, id?: string) => Promise<void>;
  remove: (template: TabataTemplate) => void;
}

export function useTabataTemplateActions(): TemplateActions {
  const { t } = useTranslation('tabata');
  const { toast } = useFeedback();
  const { userId, sync } = useWorkspace();

  const save: TemplateActions['save'] = (details, id = newOwnedId(userId)) =>
    sync.save({ collection: 'tabataTemplates', record: { ...details, id, ownerId: userId } });

  const restore = useAction(save);
  const remove = useAction(async (template: TabataTemplate) => {
    await sync.save({ collection: 'tabataTemplates', deleteId: template.id });
    toast(t('deleted', { name: template.name }), () => restore.run(template, template.id));
  });

  return { save, remove: remove.run };
}

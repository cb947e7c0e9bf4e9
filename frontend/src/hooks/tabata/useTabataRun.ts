import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  pauseTabata,
  resumeTabata,
  startTabata,
  tabataMoment,
  type NamedTabata,
  type TabataRun,
} from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';

interface TabataControls {
  run: TabataRun | null;
  start: (template: NamedTabata) => void;
  togglePause: () => void;
  /** Also leaves the runner. */
  end: () => void;
}

export function useTabataRun(): TabataControls {
  const { t } = useTranslation('tabata');
  const { confirm } = useFeedback();
  const navigation = useAppNavigation();
  const store = useWorkspace().stores.tabataRun;
  const { run } = useStore(store);

  async function mayEnd(): Promise<boolean> {
    if (!run || !tabataMoment(run, Date.now())) return true;
    return confirm({
      title: t('end.title', { name: run.name }),
      confirm: t('end.confirm'),
      cancel: t('end.cancel'),
      destructive: true,
    });
  }

  const start = useAction(async (template: NamedTabata) => {
    if (!(await mayEnd())) return;
    store.setState({ run: startTabata(template, Date.now()) });
    navigation.navigate('TabataRunner');
  });

  const end = useAction(async () => {
    if (!(await mayEnd())) return;
    navigation.popTo('Tabata');
    store.setState({ run: null });
  });

  function togglePause(): void {
    if (run) store.setState({ run: (run.pausedAt === null ? pauseTabata : resumeTabata)(run, Date.now()) });
  }

  return { run, start: start.run, togglePause, end: end.run };
}

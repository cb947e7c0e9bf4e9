import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tabataMoment, type TabataRun } from '@fifthset/domain';
import { Notice } from '../../components/ui';
import { useTabataRun } from '../../hooks/tabata/useTabataRun';
import { useTabataTemplates } from '../../hooks/tabata/useTabataTemplates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { formatClock } from '../../utils/numbers';

function RunNotice({ run }: { run: TabataRun }): ReactNode {
  const { t } = useTranslation('tabata');
  const navigation = useAppNavigation();
  const moment = tabataMoment(run, useNow());
  if (!moment) return null;

  return (
    <Notice
      tone="accent"
      icon="timer-outline"
      text={run.name}
      detail={t(run.pausedAt === null ? 'notice.running' : 'notice.paused', {
        left: formatClock(Math.ceil(moment.totalLeftSec)),
      })}
      action={{ label: t('notice.open'), onPress: () => navigation.navigate('TabataRunner') }}
    />
  );
}

/** The way back to a timer that is under way. */
export function TabataSection(): ReactNode {
  const { run } = useTabataRun();
  // Reading the templates here puts them on the device before they are needed in a gym with no signal.
  useTabataTemplates();

  return run && <RunNotice run={run} />;
}

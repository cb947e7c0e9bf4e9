import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tabataMoment, type TabataRun } from '@fifthset/domain';
import { TabataDial } from '../../components/tabata/TabataDial';
import { Button, EmptyState, Row, Screen } from '../../components/ui';
import { usePhaseSignal } from '../../hooks/tabata/usePhaseSignal';
import { useTabataRun } from '../../hooks/tabata/useTabataRun';
import { useNow } from '../../hooks/useNow';
import { useStayAwake } from '../../hooks/useStayAwake';
import type { ScreenProps } from '../../types/routes';

const REDRAW_MS = 100;

function Runner({ run }: { run: TabataRun }): ReactNode {
  const { t } = useTranslation(['tabata', 'common']);
  const { togglePause, end } = useTabataRun();
  const moment = tabataMoment(run, useNow(REDRAW_MS));
  const paused = run.pausedAt !== null;
  usePhaseSignal(moment?.index);
  useStayAwake();

  const footer = moment ? (
    <Row>
      <Button variant="secondary" size="large" flex={1} label={t('end.action')} onPress={end} />
      <Button
        size="large"
        flex={2}
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'runner.resume' : 'runner.pause')}
        onPress={togglePause}
      />
    </Row>
  ) : (
    <Button size="large" label={t('common:done')} onPress={end} />
  );

  return (
    <Screen title={run.name} scroll={false} footer={footer}>
      <TabataDial run={run} moment={moment} />
    </Screen>
  );
}

export function TabataRunnerScreen({ navigation }: ScreenProps<'TabataRunner'>): ReactNode {
  const { t } = useTranslation('tabata');
  const { run } = useTabataRun();
  if (run) return <Runner run={run} />;

  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="timer-outline"
        title={t('runner.none')}
        text={t('runner.noneHelp')}
        action={{ label: t('runner.choose'), onPress: () => navigation.popTo('Tabata') }}
      />
    </Screen>
  );
}

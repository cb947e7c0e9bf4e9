import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isBatchBehind, isBatchRunning, managesWholeBatch, type AssignmentBatch, type Plan } from '@fifthset/domain';
import { InPages } from '../../components/assignments/InPages';
import { Button, Card, Icon, IconButton, ListRow, Notice, ProgressBar, QueryView, Stack } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useAccess } from '../../context/user';
import { completionAcross } from '../../hooks/assignments/athleteWork';
import { useAudienceName, useBatchActions, useBatchAthletes, useBatchWork } from '../../hooks/assignments/useBatches';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import type { Athlete, AthleteWork } from '../../types/assignments';
import { formatBatchDates } from '../../utils/assignments';
import { joinFacts } from '../../utils/text';

const ATHLETES_AT_ONCE = 8;
const ROWS_SKELETON = [56, 56];

function AthleteProgress({ athlete, onWithdraw }: { athlete: AthleteWork; onWithdraw?: () => void }): ReactNode {
  const { t } = useTranslation('assignments');
  const navigation = useAppNavigation();
  const { trained, total, missed, skipped, upcoming } = completionAcross([athlete]);

  return (
    <Stack gap="none">
      <ListRow
        title={athlete.name}
        detail={joinFacts(
          t('trainedOf', { trained, total }),
          missed > 0 && t('review.counts.missed', { number: missed }),
          skipped > 0 && t('review.counts.skipped', { number: skipped }),
        )}
        onPress={() => navigation.navigate('Schedule', { athleteId: athlete.id })}
        control={
          onWithdraw &&
          upcoming > 0 && (
            <IconButton
              icon="person-remove-outline"
              ink="secondary"
              label={t('withdraw.from', { athlete: athlete.name })}
              onPress={onWithdraw}
            />
          )
        }
      />
      <ProgressBar label={t('batch.progressOf', { name: athlete.name })} share={trained / total} tone="good" />
    </Stack>
  );
}

interface RowsProps {
  batch: AssignmentBatch;
  athletes: Athlete[];
  areAll: boolean;
  onWithdraw: (athlete: Athlete) => void;
}

function ProgressRows({ batch, athletes, areAll, onWithdraw }: RowsProps): ReactNode {
  const { t } = useTranslation('assignments');

  return (
    <QueryView query={useBatchWork(batch, athletes)} skeleton={ROWS_SKELETON} compact>
      {(rows) => {
        if (areAll && rows.length === 0) return <Notice text={t('batch.nobody')} />;
        const alone = areAll && rows.length === 1;
        return rows.map((row) => (
          <AthleteProgress key={row.id} athlete={row} onWithdraw={alone ? undefined : () => onWithdraw(row)} />
        ));
      }}
    </QueryView>
  );
}

function BatchDetail({ batch, running }: { batch: AssignmentBatch; running: boolean }): ReactNode {
  const { t } = useTranslation('assignments');
  const { withdraw } = useBatchActions(batch);

  return (
    <Stack gap="sm" style={styles.below}>
      <QueryView query={useBatchAthletes(batch)} skeleton={ROWS_SKELETON} compact>
        {(athletes) => (
          <InPages items={athletes} size={ATHLETES_AT_ONCE}>
            {(shown) => (
              <ProgressRows
                batch={batch}
                athletes={shown}
                areAll={shown.length === athletes.length}
                onWithdraw={withdraw.run}
              />
            )}
          </InPages>
        )}
      </QueryView>
      {running && (
        <Button
          variant="quietDanger"
          size="small"
          label={t('withdraw.plan')}
          busy={withdraw.busy}
          onPress={() => withdraw.run()}
        />
      )}
    </Stack>
  );
}

interface Props {
  batch: AssignmentBatch;
  /** The plan as it is now, where the card stands on that plan's own screen. */
  plan?: Plan;
  startsOpen?: boolean;
}

export function BatchCard({ batch, plan, startsOpen = false }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const access = useAccess();
  const audience = useAudienceName(batch);
  const { update } = useBatchActions(batch);
  const running = isBatchRunning(batch, useToday());
  const [open, setOpen] = useState(startsOpen);
  const dates = joinFacts(formatBatchDates(batch), !running && t('batch.ended'));

  return (
    <Card style={styles.card}>
      <ListRow
        icon={plan ? 'people' : 'barbell'}
        title={plan ? audience : batch.plan.name}
        detail={plan ? dates : `${audience}\n${dates}`}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />}
        chevron={false}
        onPress={() => setOpen(!open)}
      />
      {plan && running && managesWholeBatch(access, batch) && isBatchBehind(batch, plan) && (
        <Stack style={styles.below}>
          <Notice
            tone="caution"
            text={t('update.behind')}
            action={{ label: t('update.action'), busy: update.busy, onPress: update.run }}
          />
        </Stack>
      )}
      {open && <BatchDetail batch={batch} running={running} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  below: { paddingBottom: spacing.md },
});

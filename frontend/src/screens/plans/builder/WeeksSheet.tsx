import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import {
  countRising,
  MAX_PLAN_WEEKS,
  previewOfDay,
  weekNumbers,
  withWeightsRising,
  type PlanDraft,
} from '@fifthset/domain';
import { WeekByWeek } from '../../../components/plans/WeekByWeek';
import { Button, IconButton, MultiChips, Row, Section, Sheet, Stack, SwitchRow, Text } from '../../../components/ui';
import type { BuilderStore } from '../../../types/plans';
import { dayTitle } from '../../../utils/plans';
import { joinFacts } from '../../../utils/text';

/** It is always tall, so that the buttons stay under the thumb while the preview grows. */
export function WeeksSheet({ store, onClose }: { store: BuilderStore; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { draft, dayIndex } = useStore(store);
  const { weeks, lighterWeeks, days } = draft;
  const day = days[dayIndex];
  const { weighted, rising } = countRising(draft);
  const change = (changes: Partial<PlanDraft>): void => store.setState({ draft: { ...draft, ...changes } });

  const progression = (
    <>
      <SwitchRow
        title={t('weeks.rising')}
        detail={t(weighted > 0 ? 'weeks.risingHint' : 'weeks.noWeights')}
        value={weighted > 0 && rising === weighted}
        disabled={weighted === 0}
        onChange={(on) => change(withWeightsRising(draft, on))}
      />
      <MultiChips
        label={t('weeks.lighterWeeks')}
        hint={t('weeks.lighterHint')}
        options={weekNumbers(weeks).map((value) => ({ value, label: String(value) }))}
        value={lighterWeeks}
        onChange={(chosen) => change({ lighterWeeks: chosen })}
      />
      {day && day.items.length > 0 && (
        <Section title={joinFacts(t('weeks.preview'), days.length > 1 && dayTitle(day, dayIndex))}>
          <Stack>
            <WeekByWeek plan={previewOfDay(draft, day)} dayId={day.id} />
          </Stack>
        </Section>
      )}
    </>
  );

  return (
    <Sheet
      tall
      title={t('weeks.title')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <Row>
        <IconButton
          variant="raised"
          icon="remove"
          label={t('weeks.fewer')}
          disabled={weeks === 1}
          onPress={() => change({ weeks: weeks - 1 })}
        />
        <Text variant="figure" aria-live="polite" center grow>
          {t('count.weeks', { count: weeks })}
        </Text>
        <IconButton
          variant="raised"
          icon="add"
          label={t('weeks.more')}
          disabled={weeks === MAX_PLAN_WEEKS}
          onPress={() => change({ weeks: weeks + 1 })}
        />
      </Row>
      <ScrollView tabIndex={0}>
        <Stack gap="lg">
          {weeks > 1 ? (
            progression
          ) : (
            <Text ink="secondary" center>
              {t('weeks.oneWeekHelp')}
            </Text>
          )}
        </Stack>
      </ScrollView>
    </Sheet>
  );
}

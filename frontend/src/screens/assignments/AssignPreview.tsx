import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toggled } from '@fifthset/domain';
import { DatesCard } from '../../components/assignments/DatesCard';
import { Remark } from '../../components/assignments/Remark';
import { WeekdayChips } from '../../components/assignments/ScheduleFields';
import { ForecastLine } from '../../components/load/ForecastLine';
import { Avatar, Card, CheckRow, Figures, ListRow, QueryList } from '../../components/ui';
import { WellnessBrief } from '../../components/wellness/WellnessBrief';
import { spacing } from '../../constants/theme';
import type { AssignDraft } from '../../hooks/assignments/useAssignDraft';
import { useAssignPreview, type AthletePreview } from '../../hooks/assignments/useAssignPreview';
import type { MaxEntry } from '../../types/assignments';
import { formatDay } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { MaxSheet } from './MaxSheet';

const MOST_DAYS_LISTED = 3;

function Findings({ preview, onSetMax }: { preview: AthletePreview; onSetMax: (entry: MaxEntry) => void }): ReactNode {
  const { t } = useTranslation('assignments');
  const { forecast, clashes, missingMaxes } = preview;
  const [firstMissing] = missingMaxes;
  const days = clashes.slice(0, MOST_DAYS_LISTED).map((day) => formatDay(day));

  return (
    <>
      <ForecastLine forecast={forecast} />
      <WellnessBrief recentPain={forecast.summary.recentPain} today={forecast.today} />
      {days.length > 0 && (
        <Remark
          icon="calendar-outline"
          text={t('preview.clash', { days: days.join(', '), count: clashes.length - days.length })}
        />
      )}
      {firstMissing && (
        <Remark
          icon="barbell-outline"
          text={t('preview.noMax', { lifts: missingMaxes.map(({ lift }) => lift.name).join(', ') })}
          action={{
            label: t('maxes.set'),
            spokenLabel: t('maxes.setFor', { name: firstMissing.athlete.name }),
            onPress: () => onSetMax(firstMissing),
          }}
        />
      )}
    </>
  );
}

export function AssignPreview({ draft }: { draft: AssignDraft }): ReactNode {
  const { t } = useTranslation('assignments');
  const { plan, slots, today, target, setTarget, recipients } = draft;
  const previews = useAssignPreview(draft);
  const [editing, setEditing] = useState<MaxEntry | null>(null);

  const isIncluded = ({ id }: AthletePreview): boolean => !target.leftOutIds.includes(id);
  const pushedUp = previews.data?.filter((preview) => isIncluded(preview) && preview.forecast.pushedUp).length;

  function renderAthlete(preview: AthletePreview): ReactElement {
    const { name } = preview.forecast.summary;
    const included = isIncluded(preview);
    const person = { title: name, leading: <Avatar name={name} /> };

    return (
      <Card style={[styles.athlete, !included && styles.leftOut]}>
        {draft.targeted.length > 1 ? (
          <CheckRow
            {...person}
            detail={included ? undefined : t('preview.leftOut')}
            value={included}
            onChange={() => setTarget({ ...target, leftOutIds: toggled(target.leftOutIds, preview.id) })}
          />
        ) : (
          <ListRow {...person} />
        )}
        {included && <Findings preview={preview} onSetMax={setEditing} />}
      </Card>
    );
  }

  const header = (
    <>
      <Figures
        figures={[
          { value: formatNumber(recipients.length), caption: t('preview.athletes', { count: recipients.length }) },
          {
            value: formatNumber(slots.length),
            caption: t(recipients.length > 1 ? 'preview.workoutsEach' : 'preview.workouts', { count: slots.length }),
          },
          {
            value: pushedUp === undefined ? t('unknown') : formatNumber(pushedUp),
            caption: t('preview.pushedUp', { count: pushedUp ?? 0 }),
            ink: pushedUp ? 'caution' : 'main',
          },
        ]}
      />
      <DatesCard plan={plan} slots={slots} today={today} />
      <WeekdayChips plan={plan} schedule={draft.schedule} today={today} onChange={draft.setSchedule} />
    </>
  );

  return (
    <>
      <QueryList
        query={previews}
        header={header}
        renderItem={renderAthlete}
        skeleton={[120, 120]}
        empty={{ icon: 'people-outline', title: t('preview.emptyTeam'), text: t('who.joiners') }}
      />
      {editing && <MaxSheet entry={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  athlete: { gap: spacing.sm, paddingTop: spacing.xs },
  leftOut: { paddingBottom: spacing.xs },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  athleteToday,
  BODY_REGIONS,
  localDay,
  MINUTE_MS,
  painBriefSchema,
  recentPainOf,
  type BodyRegion,
  type BodySide,
} from '@fifthset/domain';
import { Button, ListRow, QueryList, RowGroup, Screen, Section, Segmented, Text } from '../../components/ui';
import { BodyMap } from '../../components/wellness/BodyMap';
import { PainEntryCard } from '../../components/wellness/PainEntryCard';
import { regionName } from '../../components/wellness/painWords';
import { useSignedInUser } from '../../context/user';
import { useDocument } from '../../hooks/useDocuments';
import { useNow } from '../../hooks/useNow';
import { usePainHistory, type PainSubject } from '../../hooks/wellness/usePain';
import type { ScreenProps } from '../../types/routes';
import { PainSheet } from './PainSheet';

export function PainReportScreen({ route }: ScreenProps<'PainReport'>): ReactNode {
  const { t } = useTranslation('wellness');
  const user = useSignedInUser();
  const athleteId = route.params?.athleteId ?? user.id;
  const isOwn = athleteId === user.id;
  const history = usePainHistory(athleteId);
  const athlete = useDocument('loadSummaries', isOwn ? null : athleteId).data;
  const now = useNow(MINUTE_MS);
  const today = athlete ? athleteToday(athlete, now) : localDay(now);

  const [side, setSide] = useState<BodySide>('front');
  const [asList, setAsList] = useState(false);
  const [subject, setSubject] = useState<PainSubject | null>(null);
  const recent = recentPainOf(history.data ?? [], today);

  const sides = painBriefSchema.shape.side.options.map((value) => {
    const [name, count] = [t(`pain.sides.${value}`), recent.filter((entry) => entry.side === value).length];
    return { value, label: count > 0 ? t('pain.markedSide', { name, count }) : name };
  });

  function pick(region: BodyRegion): void {
    const todays = recent.find((entry) => entry.date === today && entry.region === region && entry.side === side);
    setSubject(todays ?? { region, side });
  }

  const header = (
    <>
      <Segmented options={sides} value={side} onChange={setSide} />
      {asList ? (
        <RowGroup>
          {BODY_REGIONS[side].map((region) => (
            <ListRow key={region} title={regionName(region)} onPress={() => pick(region)} />
          ))}
        </RowGroup>
      ) : (
        <BodyMap side={side} marks={recent} onPick={isOwn ? pick : undefined} />
      )}
      {!asList && recent.length > 0 && (
        <Text variant="small" ink="secondary" center>
          {t('pain.legend')}
        </Text>
      )}
      <Section title={t('pain.history')} />
    </>
  );

  return (
    <Screen
      title={t('pain.title')}
      subtitle={isOwn ? t('pain.help') : athlete?.name}
      scroll={false}
      actions={
        isOwn && (
          <Button
            variant="secondary"
            size="small"
            icon={asList ? 'body-outline' : 'list-outline'}
            label={t(asList ? 'pain.asMap' : 'pain.asList')}
            onPress={() => setAsList(!asList)}
          />
        )
      }
    >
      <QueryList
        query={history}
        // To a coach, a map that has not loaded would look like an athlete with no pain.
        header={(isOwn || history.data) && header}
        empty={{ icon: 'bandage-outline', title: t('pain.none'), text: t(isOwn ? 'pain.noneOwn' : 'pain.noneOther') }}
        renderItem={(entry) => (
          <PainEntryCard entry={entry} today={today} onPress={isOwn ? () => setSubject(entry) : undefined} />
        )}
      />
      {subject && <PainSheet subject={subject} onClose={() => setSubject(null)} />}
    </Screen>
  );
}

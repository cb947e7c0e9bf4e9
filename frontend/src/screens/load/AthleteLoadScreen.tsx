import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { athleteToday, MINUTE_MS } from '@fifthset/domain';
import { IconButton, RecordView, Screen } from '../../components/ui';
import { WellnessBrief } from '../../components/wellness/WellnessBrief';
import { useSignedInUser } from '../../context/user';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useDocument } from '../../hooks/useDocuments';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { LoadDashboard, DASHBOARD_SKELETON } from './LoadDashboard';
import { OwnLoad } from './OwnLoad';
import { StaleNotice } from './StaleNotice';

function SharedLoad({ athleteId }: { athleteId: string }): ReactNode {
  const { t } = useTranslation('load');
  const summary = useDocument('loadSummaries', athleteId);
  const now = useNow(MINUTE_MS);
  const chat = useOpenChat();
  const name = summary.data?.name;

  return (
    <Screen
      title={name ?? t('title')}
      actions={
        name !== undefined && (
          <IconButton
            icon="chatbubble-outline"
            label={t('message', { name })}
            disabled={chat.busy}
            onPress={() => chat.direct(athleteId)}
          />
        )
      }
    >
      <RecordView query={summary} skeleton={DASHBOARD_SKELETON}>
        {(athlete) => {
          const today = athleteToday(athlete, now);
          return (
            <>
              <StaleNotice />
              <LoadDashboard athleteId={athleteId} today={today}>
                <WellnessBrief checkIn={athlete.checkIn} recentPain={athlete.recentPain} today={today} />
              </LoadDashboard>
            </>
          );
        }}
      </RecordView>
    </Screen>
  );
}

export function AthleteLoadScreen({ route }: ScreenProps<'AthleteLoad'>): ReactNode {
  const { athleteId } = route.params;
  return useSignedInUser().id === athleteId ? <OwnLoad /> : <SharedLoad athleteId={athleteId} />;
}

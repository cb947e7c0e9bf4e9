import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isMemberOf, isPollClosed, localDay, SECOND_MS, type Poll } from '@fifthset/domain';
import { PollOption } from '../../components/feed/PollOption';
import { Card, QueryView, Stack, Text } from '../../components/ui';
import { sizes } from '../../constants/theme';
import { useAccess } from '../../context/user';
import { useVoting } from '../../hooks/feed/useVoting';
import { useNow } from '../../hooks/useNow';
import { formatMoment } from '../../utils/chat';
import { joinFacts } from '../../utils/text';
import { Byline } from './Byline';

export function PollCard({ poll, author }: { poll: Poll; author: string }): ReactNode {
  const { t } = useTranslation('feed');
  const now = useNow(10 * SECOND_MS);
  const { results, chosen, tap } = useVoting(poll);
  const closed = isPollClosed(poll, now);
  const mayVote = isMemberOf(useAccess(), poll.teamId) && !closed;
  const closing = poll.closesAt !== null && { moment: formatMoment(poll.closesAt, localDay(now)) };

  return (
    <Card>
      <Byline record={poll} author={author} />
      <Stack gap="none">
        <Text variant="heading">{poll.question}</Text>
        {mayVote && (
          <Text variant="small" ink="secondary">
            {t(poll.multi ? 'poll.chooseAny' : 'poll.chooseOne')}
          </Text>
        )}
      </Stack>
      <QueryView compact query={results} skeleton={poll.options.map(() => sizes.touch)}>
        {({ options, voters }) => (
          <>
            <Stack gap="sm" role={mayVote && !poll.multi ? 'radiogroup' : 'group'} aria-label={poll.question}>
              {options.map((result, index) => (
                <PollOption
                  key={index}
                  result={result}
                  multi={poll.multi}
                  chosen={chosen.includes(index)}
                  onPress={mayVote ? () => tap(index) : undefined}
                />
              ))}
            </Stack>
            <Text variant="small" ink="secondary">
              {joinFacts(
                t('poll.voters', { count: voters }),
                closed ? t('poll.closed') : closing && t('poll.closesAt', closing),
              )}
            </Text>
          </>
        )}
      </QueryView>
    </Card>
  );
}

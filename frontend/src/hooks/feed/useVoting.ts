import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { choiceAfterTap, isRefusal, pollResults, Refusal, type Poll, type PollResults } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { describeError } from '../../utils/errors';
import { mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';

interface Voting {
  results: Loadable<PollResults>;
  chosen: readonly number[];
  tap: (option: number) => void;
}

/** A poll's live results. The user's tap counts at once, and is taken back if the server refuses it. */
export function useVoting(poll: Poll): Voting {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { tell } = useFeedback();
  const { id: userId } = useSignedInUser();
  const votes = useDocuments('votes', { parentId: poll.id });

  const stored = votes.data?.find((vote) => vote.userId === userId)?.optionIdx ?? [];
  const [unconfirmed, setUnconfirmed] = useState<number[] | null>(null);
  const chosen = unconfirmed ?? stored;

  const { mutate, isPending } = useMutation({
    // Quick taps are sent one after another, so that the last one stands.
    scope: { id: poll.id },
    networkMode: 'always',
    mutationFn: (optionIdx: number[]) =>
      documents.put('votes', [poll.id, userId], { id: userId, pollId: poll.id, userId, optionIdx }),
    onError(error) {
      setUnconfirmed(null);
      // The rules give no reason, and this device's clock may think that there is still time.
      const cause = poll.closesAt !== null && isRefusal(error, 'notAllowed') ? new Refusal('pollClosed') : error;
      tell({ title: t('failure.action'), message: describeError(cause) });
    },
  });
  if (!isPending && unconfirmed?.join() === stored.join()) setUnconfirmed(null);

  return {
    chosen,
    results: mapLoadable(votes, (all) =>
      pollResults(poll, [...all.filter((vote) => vote.userId !== userId), { optionIdx: chosen }]),
    ),
    tap(option) {
      const choice = choiceAfterTap(poll, chosen, option);
      setUnconfirmed(choice);
      mutate(choice);
    },
  };
}

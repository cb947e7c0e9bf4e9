import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { isRefusal, type Conversation } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { isAppInFront, watchAppState } from '../../utils/appState';
import { describeError } from '../../utils/errors';
import { useDocument } from '../useDocuments';
import { useIsOnline } from '../useIsOnline';

/** Keeps a conversation read for as long as it is the screen in front of the user. */
export function useMarkRead({ id, recent }: Conversation): void {
  const { documents } = useServices();
  const { toast } = useFeedback();
  const { id: userId } = useSignedInUser();
  const focused = useIsFocused();
  const online = useIsOnline();
  const inFront = useSyncExternalStore(watchAppState, isAppInFront);

  const { data: mark } = useDocument('reads', [userId, id]);
  const readUpTo = recent.find(({ senderId }) => senderId !== userId)?.sentAt ?? 0;
  const due = focused && inFront && online && mark !== undefined && readUpTo > (mark?.readUpTo ?? 0);

  useEffect(() => {
    if (!due) return;
    documents.put('reads', [userId, id], { id, readUpTo }).catch((error: unknown) => {
      // It comes due again when the connection returns.
      if (!isRefusal(error, 'noConnection')) toast(describeError(error));
    });
  }, [documents, toast, userId, id, readUpTo, due]);
}

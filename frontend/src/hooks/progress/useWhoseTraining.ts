import { useSignedInUser } from '../../context/user';
import { useDocument } from '../useDocuments';

export interface WhoseTraining {
  id: string;
  own: boolean;
  /** Given only for someone else, to say whose screen this is. */
  name: string | undefined;
}

/** The athlete that a route names, or else the user. */
export function useWhoseTraining(athleteId: string | undefined): WhoseTraining {
  const user = useSignedInUser();
  const id = athleteId ?? user.id;
  const own = id === user.id;

  return { id, own, name: useDocument('loadSummaries', own ? null : id).data?.name };
}

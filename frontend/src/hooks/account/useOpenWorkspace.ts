import { useEffect, useState } from 'react';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { openWorkspace, type Workspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';
import { describeError } from '../../utils/errors';

interface Opening {
  /** Which attempt this is the result of. */
  account: object;
  workspace?: Workspace;
  error?: Error;
}

/** The workspace of whoever is signed in, or null when nobody is. */
export function useOpenWorkspace(): Loadable<Workspace | null> {
  const services = useServices();
  const { toast } = useFeedback();
  const [account, setAccount] = useState<{ userId: string | null }>();
  const [opening, setOpening] = useState<Opening>();

  useEffect(() => {
    const report = (error: Error): void => toast(describeError(error));
    let previous: string | null | undefined;

    return services.accounts.watch((userId) => {
      if (userId === previous) return;
      previous = userId;
      setAccount({ userId });
    }, report);
  }, [services, toast]);

  useEffect(() => {
    if (!account?.userId) return undefined;

    const opened = openWorkspace(services, account.userId).then(
      (workspace): Opening => ({ account, workspace }),
      (error: Error): Opening => ({ account, error }),
    );
    let wanted = true;
    void opened.then((result) => wanted && setOpening(result));

    return () => {
      wanted = false;
      // Android also unmounts the app when it is merely closed, and the next start needs the cache.
      const signedOut = services.accounts.currentUserId() !== account.userId;
      opened.then(({ workspace }) => workspace?.close({ signedOut })).catch((error) => toast(describeError(error)));
    };
  }, [services, account, toast]);

  const current = opening?.account === account ? opening : undefined;
  return {
    data: account?.userId === null ? null : current?.workspace,
    error: current?.error ?? null,
    retry: () => setAccount(account && { ...account }),
  };
}

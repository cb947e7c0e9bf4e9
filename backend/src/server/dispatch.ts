import { calls, Refusal, unique, type CallName, type CollectionName } from '@fifthset/domain';
import { OPEN_CALLS, type Area, type Change, type Identity, type Services, type SignedInContext } from './area';

/** The whole backend as plain functions of the time, free of Cloud Functions. */
export interface Server {
  services: Services;
  /** The collections whose changes `react` wants. */
  watched: CollectionName[];
  answer(name: string, input: unknown, identity: Identity, now: number): Promise<unknown>;
  react<Name extends CollectionName>(name: Name, change: Change<Name>, now: number): Promise<void>;
  sweep(now: number): Promise<void>;
}

type AnyHandler = (input: unknown, context: SignedInContext) => Promise<unknown>;

/** One area's failure must not stop another's work, yet must still cause a retry. */
async function runAll(jobs: (Promise<unknown> | undefined)[]): Promise<void> {
  await Promise.allSettled(jobs);
  await Promise.all(jobs);
}

export function dispatchTo(areas: readonly Area[], services: Services): Server {
  const { db, notifier } = services;
  const handlers = new Map(areas.flatMap((area) => Object.entries(area.handlers ?? {}) as [string, AnyHandler][]));
  const watched = areas.flatMap((area) => Object.keys({ ...area.reactions, ...(notifier && area.announcers) }));

  return {
    services,
    watched: unique(watched) as CollectionName[],

    async answer(name, input, identity, now) {
      const handler = handlers.get(name);
      const parsed = handler && calls[name as CallName].input.safeParse(input);
      if (!handler || !parsed?.success) throw new Refusal('invalidInput', { cause: parsed?.error });

      const context = { ...services, identity, now };
      if (OPEN_CALLS.some((open) => open === name)) return handler(parsed.data, context);

      const [caller, access] = await Promise.all([db.get('users', identity.id), db.get('access', identity.id)]);
      if (!caller || !access) throw new Refusal('profileMissing');
      return handler(parsed.data, Object.assign(context, { caller, access }));
    },

    async react(name, change, now) {
      const context = { ...services, now };
      await runAll(areas.map((area) => area.reactions?.[name]?.(change, context)));
      if (!notifier) return;

      const pushes = await Promise.all(areas.map((area) => area.announcers?.[name]?.(change, context) ?? []));
      await runAll(pushes.flat().map(({ userId, title, body }) => notifier.notify(userId, title, body)));
    },

    sweep: (now) => runAll(areas.map((area) => area.sweep?.({ ...services, now }))),
  };
}

import { Refusal } from '@fifthset/domain';

/** A browser fetches what `import()` names, and may have no connection by then. */
export function rethrowImportFailure(cause: unknown): never {
  throw cause instanceof Error && cause.name === 'AsyncRequireError' ? new Refusal('noConnection', { cause }) : cause;
}

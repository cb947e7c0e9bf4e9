import { z } from 'zod';

/** How one kind of value is kept on the device. */
export interface Format<T> {
  schema: z.ZodType<T>;
  /** Append only: the first turns version 1 into version 2, and so on. */
  migrations: readonly ((older: never) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().min(1), value: z.unknown() });

export function encode<T>(format: Format<T>, value: T): string {
  return JSON.stringify({ version: format.migrations.length + 1, value });
}

/** Throws rather than return less than was stored, so that nothing gets written over it. */
export function decode<T>(format: Format<T>, text: string): T {
  const { version, value } = envelopeSchema.parse(JSON.parse(text));
  if (version > format.migrations.length + 1) throw new Error(`Stored by a newer release, in format ${version}.`);

  const migrated = format.migrations.slice(version - 1).reduce((older, migrate) => migrate(older as never), value);
  return format.schema.parse(migrated);
}

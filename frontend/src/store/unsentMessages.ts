import { z } from 'zod';
import { mediaFileSchema, messageSchema } from '@fifthset/domain';
import type { StoreDefinition } from './persistedStore';

const unsentMessageSchema = messageSchema.extend({
  file: mediaFileSchema.nullable(),
  uploaded: z.boolean(),
  /** `sent` lasts until the thread shows the server's copy. An attempt does not survive a restart. */
  state: z.enum(['sending', 'failed', 'sent']).overwrite((state) => (state === 'sending' ? 'failed' : state)),
  /** Why it failed, where that was more than a lost connection. */
  problem: z.string().nullable(),
});
export type UnsentMessage = z.infer<typeof unsentMessageSchema>;

const schema = z.object({ messages: z.array(unsentMessageSchema) });

/** Messages that are not in their thread yet, newest first. */
export const unsentMessages: StoreDefinition<z.infer<typeof schema>> = {
  key: 'unsentMessages',
  schema,
  migrations: [],
  initial: { messages: [] },
};

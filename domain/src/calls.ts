import type { z } from 'zod';
import { accountCalls } from './account/calls';
import { chatCalls } from './chat/calls';
import { eventCalls } from './events/calls';
import { feedCalls } from './feed/calls';
import { guardianCalls } from './guardians/calls';
import { loadCalls } from './load/calls';
import { teamCalls } from './teams/calls';
import { assignmentCalls } from './training/assignments/calls';

/** Everything the app can ask of the server, with what goes in and what comes back. */
export const calls = {
  ...accountCalls,
  ...assignmentCalls,
  ...chatCalls,
  ...eventCalls,
  ...feedCalls,
  ...guardianCalls,
  ...loadCalls,
  ...teamCalls,
} satisfies Record<string, { input: z.ZodType; output: z.ZodType }>;

export type CallName = keyof typeof calls;
export type CallInput<Name extends CallName> = z.input<(typeof calls)[Name]['input']>;
export type ParsedCallInput<Name extends CallName> = z.output<(typeof calls)[Name]['input']>;
export type CallOutput<Name extends CallName> = z.output<(typeof calls)[Name]['output']>;
export type Call = <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallOutput<Name>>;

/** Firebase sends an undefined property as null, which an optional field would refuse. */
export function withoutUndefined(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value ?? null));
}

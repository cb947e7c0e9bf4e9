import { z } from 'zod';
import { field, localInstant, toggled } from '../common';
import { pollSchema, type Poll, type Vote } from './records';

export function isPollClosed({ closesAt }: Pick<Poll, 'closesAt'>, now: number): boolean {
  return closesAt !== null && now >= closesAt;
}

/** A voter's choice after tapping an option. Tapping a chosen one takes it back. */
export function choiceAfterTap({ multi }: Pick<Poll, 'multi'>, chosen: readonly number[], option: number): number[] {
  return multi || chosen.includes(option) ? toggled(chosen, option) : [option];
}

export interface PollResults {
  voters: number;
  /** A share is of the voters, so with multiple choice the shares can add up to more than one. */
  options: { label: string; votes: number; share: number }[];
}

export function pollResults(
  { options }: Pick<Poll, 'options'>,
  votes: readonly Pick<Vote, 'optionIdx'>[],
): PollResults {
  const voters = votes.filter(({ optionIdx }) => optionIdx.length > 0).length;

  return {
    voters,
    options: options.map((label, index) => {
      const count = votes.filter(({ optionIdx }) => optionIdx.includes(index)).length;
      return { label, votes: count, share: voters && count / voters };
    }),
  };
}

/** A poll as its form holds it. The day and time count only while `closes` is on. */
export const pollDraftSchema = pollSchema
  .pick({ question: true, multi: true })
  .extend({
    options: z.array(z.object({ label: field.name })),
    closes: z.boolean(),
    day: z.string().nullable(),
    time: z.string().nullable(),
  })
  .superRefine((draft, context) => {
    const labels = draft.options.map(({ label }) => label.toLowerCase());
    labels.forEach((label, index) => {
      if (labels.indexOf(label) === index) return;
      context.addIssue({ code: 'custom', path: ['options', index, 'label'], params: { refusal: 'optionRepeated' } });
    });
    for (const part of ['day', 'time'] as const) {
      if (draft.closes && !draft[part]) context.addIssue({ code: 'invalid_value', values: [], path: [part] });
    }
  });
export type PollDraft = z.infer<typeof pollDraftSchema>;

export function pollFromDraft(draft: PollDraft): Pick<Poll, 'question' | 'options' | 'multi' | 'closesAt'> {
  const { question, options, multi, closes, day, time } = draft;
  const closesAt = closes && day && time ? localInstant(day, time) : null;
  return { question, options: options.map(({ label }) => label), multi, closesAt };
}

import { expect, test } from 'vitest';
import {
  choiceAfterTap,
  isPollClosed,
  mergeNewestFirst,
  pollDraftSchema,
  pollFromDraft,
  pollResults,
  postDraftSchema,
} from '@fifthset/domain';

const draft = {
  question: 'Which day?',
  options: [{ label: ' Friday ' }, { label: 'Saturday' }],
  multi: false,
  closes: false,
  day: '2027-08-20',
  time: '18:00',
};
const problemsOf = (changes: object) =>
  pollDraftSchema.safeParse({ ...draft, ...changes }).error?.issues.map(({ path }) => path.join('.'));

test('a tap moves a single choice, adds to a multiple one, and takes back either', () => {
  expect(choiceAfterTap({ multi: false }, [0], 1)).toEqual([1]);
  expect(choiceAfterTap({ multi: true }, [0], 1)).toEqual([0, 1]);
  expect(choiceAfterTap({ multi: false }, [1], 1)).toEqual([]);
  expect(choiceAfterTap({ multi: true }, [0, 1], 0)).toEqual([1]);
});

test('shares are of those who voted, and a withdrawn vote is nobody', () => {
  const votes = [{ optionIdx: [0, 1] }, { optionIdx: [0] }, { optionIdx: [] }];
  expect(pollResults({ options: ['Fri', 'Sat', 'Sun'] }, votes)).toEqual({
    voters: 2,
    options: [
      { label: 'Fri', votes: 2, share: 1 },
      { label: 'Sat', votes: 1, share: 0.5 },
      { label: 'Sun', votes: 0, share: 0 },
    ],
  });
  expect(pollResults({ options: ['Fri'] }, []).options).toEqual([{ label: 'Fri', votes: 0, share: 0 }]);
});

test('a poll is closed from its closing time on', () => {
  expect([999, 1000].map((now) => isPollClosed({ closesAt: 1000 }, now))).toEqual([false, true]);
  expect(isPollClosed({ closesAt: null }, Infinity)).toBe(false);
});

test('a poll closes only if that is switched on, and then needs a day and a time', () => {
  expect(pollFromDraft(pollDraftSchema.parse(draft))).toMatchObject({
    options: ['Friday', 'Saturday'],
    closesAt: null,
  });
  expect(pollFromDraft({ ...draft, closes: true }).closesAt).toBe(new Date(2027, 7, 20, 18).getTime());
  expect(problemsOf({ closes: true, time: null })).toEqual(['time']);
});

test('a repeated option is pointed out, however it is typed', () => {
  expect(problemsOf({ options: [{ label: 'Friday' }, { label: ' FRIDAY' }] })).toEqual(['options.1.label']);
});

test('a post needs words or a photo', () => {
  expect(postDraftSchema.safeParse({ text: ' \n', photo: null }).success).toBe(false);
  expect(postDraftSchema.safeParse({ text: '', photo: { uri: 'file:a', mimeType: 'image/png' } }).success).toBe(true);
});

test('an old poll waits until the posts that are newer than it are loaded', () => {
  const at = (...times: number[]) => times.map((createdAt) => ({ createdAt }));
  expect(mergeNewestFirst([at(9, 7, 6), at(8, 1)], 3)).toEqual(at(9, 8, 7));
});

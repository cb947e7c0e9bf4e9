import { expect, test } from 'vitest';
import { calendarPage, turnPage } from '@fifthset/domain';

test.each([
  ['month', '2027-02-14', '2027-02-01', '2027-02-28'],
  ['month', '2027-08-31', '2027-07-26', '2027-09-05'],
  ['week', '2028-01-02', '2027-12-27', '2028-01-02'],
] as const)('the %s of %s shows %s to %s', (view, day, from, to) => {
  expect(calendarPage(view, day)).toMatchObject({ from, to });
});

test('turning the page skips no month', () => {
  expect(turnPage('month', '2027-01-31', 1)).toBe('2027-02-01');
  expect(turnPage('month', '2027-02-28', 1)).toBe('2027-03-01');
  expect(turnPage('month', '2027-01-01', -1)).toBe('2026-12-01');
});

import { expect, test } from 'vitest';
import { getsPlan, targetProblem, targetWithAthleteToggled, targetWithTeamToggled } from '@fifthset/domain';

const ida = { id: 'ida', teamIds: ['u21'] };
const team = { teamIds: ['u21'], athleteIds: [], leftOutIds: [] };

test('an athlete left out of a team can be named once the team is unticked', () => {
  const leftOut = targetWithAthleteToggled(team, ida);
  expect(getsPlan(leftOut, ida)).toBe(false);

  const named = targetWithAthleteToggled(targetWithTeamToggled(leftOut, 'u21', [ida]), ida);
  expect(named).toEqual({ teamIds: [], athleteIds: ['ida'], leftOutIds: [] });
});

test('one call makes at most 5,000 assignments', () => {
  expect(targetProblem(team, 500, 10)).toBeNull();
  expect(targetProblem(team, 501, 10)).toBe('tooManyAssignments');
});

test('a team that is still empty can be assigned to, and one with everyone left out can’t', () => {
  expect(targetProblem(team, 0, 1)).toBeNull();
  expect(targetProblem({ ...team, leftOutIds: ['ida'] }, 0, 1)).toBe('nobodyToAssign');
});

import { randomId, soonestFirst, type CallInput, type Day, type PlanContent } from '@fifthset/domain';
import { createTeam } from '../../emulator/club';
import type { Person } from '../../emulator/localServer';
import { kg, planContent, planDay, planItem, savePlan, sets } from '../../emulator/plans';
import { testServer } from '../testServer';

export const BLOCK = planContent({
  name: 'Pre-season',
  weeks: 4,
  lighterWeeks: [4],
  days: [planDay('lower', { name: 'Lower' }), planDay('power', { name: 'Power' })],
  items: [
    planItem('back-squat', { id: 'heavy', dayId: 'lower', weeklyStep: { unit: 'kg', amount: 2.5 } }),
    planItem('plank', { id: 'plank', dayId: 'lower', sets: sets(3, { seconds: 30 }) }),
    planItem('box-jump', { id: 'jump', dayId: 'power', sets: sets(4, 3) }),
    planItem('back-squat', { id: 'light', dayId: 'power', sets: sets(4, 8, kg(40)) }),
  ],
});

/** A coach with a team and a saved plan, on the morning of Monday 9 August 2027. */
export async function scene(teamSize = 2, plan: PlanContent = BLOCK) {
  const server = testServer();
  const goTo = (day: Day) => (server.now = () => Date.parse(`${day}T08:00:00Z`));
  goTo('2027-08-09');

  const [coach, ida, ...others] = await Promise.all([
    server.signUp('Cora', { role: 'coach' }),
    server.signUp('Ida'),
    ...Array.from({ length: teamSize - 1 }, (_, index) => server.signUp(`Athlete ${index}`)),
  ]);
  const team = await createTeam(coach, 'U21', [ida, ...others]);
  const planId = await savePlan(coach, plan);
  await server.takeChanges();

  const request = (details: Partial<CallInput<'assignPlan'>> = {}): CallInput<'assignPlan'> => ({
    requestId: randomId(),
    planId,
    target: { teamIds: [team.id] },
    schedule: { kind: 'weekly', startDate: '2027-08-09', weekdays: [1, 4] },
    ...details,
  });
  const of = async ({ id }: Person) =>
    (await server.db.list('assignments', { where: [['athleteId', '==', id]] })).sort(soonestFirst);

  return {
    server,
    coach,
    ida,
    mia: others[0]!,
    team,
    planId,
    goTo,
    request,
    of,
    assign: (details?: Partial<CallInput<'assignPlan'>>) => coach.call('assignPlan', request(details)),
    all: () => server.db.list('assignments', {}),
    daysOf: async (person: Person) => (await of(person)).map(({ dueDate }) => dueDate?.slice(5)),
    nth: async (person: Person, index: number) => (await of(person))[index]!,
  };
}

export const refusal = (code: string) => ({ code });

import type { Assignment, MaxChange, Recipient, Standing, SuggestedMax, WorkingMax } from '@fifthset/domain';

export interface Athlete extends Recipient {
  name: string;
}

/** An athlete as the signed-in user may see her. */
export interface ViewedAthlete extends Athlete {
  viewer: 'self' | 'coach' | 'guardian';
  seesHealth: boolean;
}

export interface AssignmentView {
  assignment: Assignment;
  athlete: ViewedAthlete;
}

export interface AthleteWork extends Athlete {
  work: { assignment: Assignment; standing: Standing }[];
}

export type Lift = MaxChange['exercise'];

/** One athlete's working max in one exercise. */
export interface MaxEntry {
  athlete: Athlete;
  lift: Lift;
  max?: WorkingMax;
  suggestion?: SuggestedMax | null;
}

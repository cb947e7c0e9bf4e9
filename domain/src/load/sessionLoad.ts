/** The load of a workout, an activity or an event, whether done or planned. */
export function sessionLoad(rpe: number, durationMin: number): number {
  return rpe * durationMin;
}

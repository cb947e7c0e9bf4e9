import { BUILT_IN_EXERCISES, type LibraryExercise } from '@fifthset/domain';
import { pastedPlan, readPlanText } from '@fifthset/domain/text';

export function paste(text: string, library = BUILT_IN_EXERCISES, chosen = new Map<string, LibraryExercise>()) {
  return pastedPlan(readPlanText(text), {
    library,
    chosen,
    untitled: 'Pasted',
    nameDay: (index) => `Day ${index + 1}`,
  });
}

/** Each day's name with its exercises, labelled as in the app. */
export function outlineOf(text: string) {
  const { content, labels } = paste(text);
  return content.days.map(({ id, name }) => [
    name,
    ...content.items
      .filter(({ dayId }) => dayId === id)
      .map((item) => `${labels.get(item.id) ?? ''} ${item.exercise.name}`.trim()),
  ]);
}
